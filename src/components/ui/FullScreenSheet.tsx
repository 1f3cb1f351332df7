import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Animated, Keyboard, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import { useAnimatedProgress } from '@hooks/useAnimatedProgress';
import { useHardwareBack } from '@hooks/useHardwareBack';
import { durationsMs } from '@theme/tokens';
import { useSheetStackEntry } from './SheetHost';

interface FullScreenSheetProps extends PropsWithChildren {
  accessibilityLabel: string;
  onClose: () => void;
}

/** Covers the window with a `Screen`, for a virtualised list, which a `Sheet` cannot hold. */
export function FullScreenSheet({
  accessibilityLabel,
  onClose,
  children,
}: FullScreenSheetProps): ReactNode {
  const { isCovered } = useSheetStackEntry();
  const opacity = useAnimatedProgress({
    initialValue: 0,
    target: 1,
    durationMs: durationsMs.short,
  });

  useHardwareBack(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-label={accessibilityLabel}
        aria-hidden={isCovered}
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, { opacity }]}>
        {children}
      </Animated.View>
    </Portal>
  );
}
