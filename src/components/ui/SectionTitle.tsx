import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@theme/tokens';
import { AppText } from './AppText';
import { HStack } from './Stack';

interface SectionTitleProps {
  title: string;
  caption?: string;
  action?: ReactNode;
  /** A title outside a card gets a top margin, which separates it from the section above. */
  isInCard?: boolean;
}

export function SectionTitle({ title, caption, action, isInCard }: SectionTitleProps): ReactNode {
  return (
    <HStack wrap style={[styles.container, !isInCard && styles.outsideCard]}>
      <AppText role="heading" variant="heading" style={styles.shrink}>
        {title}
      </AppText>
      {caption ? (
        <AppText variant="caption" color="textTertiary" align="right" style={styles.shrink}>
          {caption}
        </AppText>
      ) : null}
      {action && <HStack style={styles.action}>{action}</HStack>}
    </HStack>
  );
}

const styles = StyleSheet.create({
  container: { columnGap: spacing.md, justifyContent: 'space-between' },
  outsideCard: { marginTop: spacing.sm },
  shrink: { flexShrink: 1 },
  // The action's touch target is taller than the title, and must not add to its height.
  action: { marginVertical: -spacing.md },
});
