import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '@theme/createStylesHook';
import { spacing } from '@theme/tokens';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Fixed above the keyboard, the tab bar or the bottom inset. */
  footer?: ReactNode;
  /** False when `children` scroll themselves; give them `screenStyles.content`. */
  isScrollable?: boolean;
  /** True above the tab bar, which already clears the bottom inset. */
  isInTabs?: boolean;
  isCentered?: boolean;
}

/** The frame of every screen: background, safe areas and keyboard avoidance. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  isInTabs = false,
  isCentered = false,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = isInTabs ? 0 : insets.bottom;
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {/* The keyboard covers the bottom inset, so the offset removes that padding. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={styles.fill}>
        {header}
        <View style={[styles.fill, !footer && { paddingBottom: bottomInset }]}>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[screenStyles.content, isCentered && styles.centered]}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
        </View>
        {(footer || isInTabs) && <View style={styles.divider} />}
        {footer && (
          <View style={[styles.footer, { paddingBottom: isInTabs ? 0 : bottomInset + spacing.md }]}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const CONTENT_PADDING = {
  paddingHorizontal: spacing.lg,
  paddingTop: spacing.xs,
  paddingBottom: spacing.xl,
};

export const screenStyles = StyleSheet.create({
  content: { ...CONTENT_PADDING, gap: spacing.md },
  /** For a list of `RowGroupItem`s, which must touch. */
  listContent: CONTENT_PADDING,
});

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  centered: { flexGrow: 1, justifyContent: 'center' },
  divider: { height: 1, backgroundColor: colors.border },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.card,
  },
}));
