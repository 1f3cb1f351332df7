import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnimatedProgress } from '@hooks/useAnimatedProgress';
import { useHardwareBack } from '@hooks/useHardwareBack';
import { useRouteChange } from '@hooks/useRouteChange';
import { createStylesHook } from '@theme/createStylesHook';
import { durationsMs, radius, spacing } from '@theme/tokens';
import { AppText } from './AppText';
import { useSheetStackEntry } from './SheetHost';

interface SheetProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** Buttons that stay visible while `children` scroll. */
  footer?: ReactNode;
  /** False for a full-height sheet whose `children` scroll themselves. */
  isScrollable?: boolean;
}

/** A bottom sheet. It renders in a portal, so `children` do not see the screen's own contexts. */
export function Sheet({ isVisible, ...panelProps }: SheetProps): ReactNode {
  return (
    isVisible && (
      <Portal>
        <SheetPanel {...panelProps} />
      </Portal>
    )
  );
}

function SheetPanel({
  title,
  onClose,
  footer,
  isScrollable = true,
  children,
}: Omit<SheetProps, 'isVisible'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isCovered } = useSheetStackEntry();
  const progress = useAnimatedProgress({
    initialValue: 0,
    target: 1,
    durationMs: durationsMs.medium,
  });
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [240, 0] });

  useHardwareBack(onClose);
  useRouteChange(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View aria-hidden={isCovered} style={StyleSheet.absoluteFill} onAccessibilityEscape={onClose}>
      <Animated.View style={[styles.backdrop, { opacity: progress }]} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={[isScrollable && styles.fill, { minHeight: insets.top + spacing.xxl }]}
        />
        <Animated.View
          role="dialog"
          aria-label={title}
          style={[
            styles.panel,
            !isScrollable && styles.fill,
            { paddingBottom: insets.bottom + spacing.lg, transform: [{ translateY }] },
          ]}>
          <AppText role="heading" variant="metric" maxFontSizeMultiplier={1.4} style={styles.title}>
            {title}
          </AppText>
          {isScrollable ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  fill: { flex: 1 },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  panel: {
    flexShrink: 1,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  title: { paddingHorizontal: spacing.lg, marginBottom: spacing.md },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
}));
