import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@components/ui/AppText';
import { Card } from '@components/ui/Card';
import { SectionTitle } from '@components/ui/SectionTitle';
import { HStack, VStack } from '@components/ui/Stack';
import { Touchable } from '@components/ui/Touchable';
import { UnsentLabel } from '@components/UnsentLabel';
import type { IvfRecord } from '@domain/records';
import { useCurrentDate } from '@hooks/useNow';
import { formatShortDate } from '@i18n/format';
import { createStylesHook } from '@theme/createStylesHook';
import { radius } from '@theme/tokens';

const COUNT_NAMES = ['retrieved', 'mature', 'fertilised', 'frozen'] as const;

/** The counts of one retrieval as bars on a common scale. */
export function RetrievalProgressCard({ ivfRecord }: { ivfRecord: IvfRecord }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const maxCount = Math.max(1, ...COUNT_NAMES.map((name) => ivfRecord[name] ?? 0));
  return (
    <Touchable
      accessibilityHint={t('embryos.record.title')}
      onPress={() => navigation.navigate('IvfRecordEditor', { ivfRecordId: ivfRecord.id })}>
      <Card>
        <SectionTitle
          isInCard
          title={t('embryos.progress.title')}
          caption={formatShortDate(ivfRecord.retrievalDate, currentDate)}
        />
        {COUNT_NAMES.map((name) => (
          <VStack key={name} gap="xs">
            <HStack style={styles.labels}>
              <AppText color="textSecondary">{t(`embryos.progress.${name}`)}</AppText>
              <AppText variant="metric">{ivfRecord[name] ?? '–'}</AppText>
            </HStack>
            <View style={styles.track}>
              <View
                style={[styles.bar, { width: `${(100 * (ivfRecord[name] ?? 0)) / maxCount}%` }]}
              />
            </View>
          </VStack>
        ))}
        <UnsentLabel recordType="ivfRecord" id={ivfRecord.id} />
      </Card>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  labels: { justifyContent: 'space-between' },
  track: { borderRadius: radius.pill, backgroundColor: colors.inset },
  bar: { height: 8, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
