import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook } from '@theme/createStylesHook';
import { radius, sizes } from '@theme/tokens';
import { Card } from './Card';
import { HStack, VStack } from './Stack';

/** Skeleton cards in the shape of the content that is loading. */
export function LoadingState({ cardCount = 3 }: { cardCount?: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <VStack accessible role="progressbar" aria-label={t('common.loading')} gap="md">
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <HStack gap="md">
            <View style={styles.tile} />
            <VStack grow gap="sm">
              <View style={[styles.line, styles.shortLine]} />
              <View style={styles.line} />
            </VStack>
          </HStack>
        </Card>
      ))}
    </VStack>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
  line: { height: 12, borderRadius: radius.pill, backgroundColor: colors.inset },
  shortLine: { width: '55%' },
}));
