import Plus from 'lucide-react-native/icons/plus';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsNarrowWindow } from '@hooks/useIsNarrowWindow';
import { radius, sizes, spacing } from '@theme/tokens';
import { SyncBanner } from './SyncBanner';
import { AppText } from './ui/AppText';
import { Button } from './ui/Button';
import { Screen } from './ui/Screen';
import { HStack, VStack } from './ui/Stack';

interface TabPageProps extends PropsWithChildren {
  title: string;
  /** A line above the title. */
  overline?: string;
  headerActions?: ReactNode;
  /** The tinted pill above the tab bar. */
  addAction?: { label: string; onPress: () => void };
  isScrollable?: boolean;
}

/** The frame of a tab's screen. */
export function TabPage({
  title,
  overline,
  headerActions,
  addAction,
  ...screenProps
}: TabPageProps): ReactNode {
  const compactVariant = useIsNarrowWindow() ? 'heading' : 'metric';
  const header = (
    <>
      <HStack gap="sm" style={styles.header}>
        <VStack style={styles.titles}>
          {overline ? (
            <AppText variant="caption" color="textTertiary">
              {overline}
            </AppText>
          ) : null}
          <AppText
            role="heading"
            variant={overline ? compactVariant : 'title'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
        </VStack>
        {headerActions}
      </HStack>
      <SyncBanner />
    </>
  );
  const footer = addAction && (
    <Button {...addAction} variant="tinted" icon={Plus} style={styles.addButton} />
  );
  return <Screen {...screenProps} isInTabs header={header} footer={footer} />;
}

const styles = StyleSheet.create({
  header: { minHeight: 64, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  titles: { flexGrow: 1, flexShrink: 1 },
  addButton: { minHeight: sizes.touchTarget, borderRadius: radius.pill },
});
