import { useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@components/ui/AppText';
import { Card } from '@components/ui/Card';
import { Dot } from '@components/ui/Dot';
import { Pill } from '@components/ui/Pill';
import { HStack } from '@components/ui/Stack';
import { Touchable } from '@components/ui/Touchable';
import { UnsentLabel } from '@components/UnsentLabel';
import { usePartner } from '@hooks/queries/useMembers';
import { formatDate, joinDetails } from '@i18n/format';
import { spacing } from '@theme/tokens';
import { describeTimelineItem } from '../describeTimelineItem';
import type { TimelineItem } from '../timelineItems';
import { VisitResults } from './VisitResults';

/** Beyond this scale the day number would not fit in its column. */
const MAX_DAY_FONT_SCALE = 1.2;

interface TimelineRowProps {
  item: TimelineItem;
  currentDate: string;
  /** Null when the row above already shows the day. */
  cycleDay: number | null;
}

export const TimelineRow = memo(function TimelineRow({
  item,
  currentDate,
  cycleDay,
}: TimelineRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const partner = usePartner();
  const { tone, title, detail, status, latestRecord, openAction } = describeTimelineItem(
    item,
    currentDate,
  );
  const isToday = item.date === currentDate;
  const caption = joinDetails([
    detail,
    partner?.displayName &&
      latestRecord?.updatedBy === partner.id &&
      t('records.timeline.editedBy', { name: partner.displayName }),
  ]);
  return (
    <HStack gap="sm" align="flex-start">
      <View style={styles.day}>
        {cycleDay !== null && <DayLabel cycleDay={cycleDay} isToday={isToday} />}
      </View>
      <Touchable onPress={() => navigation.dispatch(openAction)} style={styles.fill}>
        <Card style={styles.card}>
          <HStack gap="sm">
            <Dot tone={tone} />
            <AppText variant="bodyStrong" style={styles.fill}>
              {title}
            </AppText>
            <AppText
              variant="caption"
              color={isToday ? 'primary' : 'textTertiary'}
              align="right"
              style={styles.date}>
              {isToday ? t('common.today') : formatDate(item.date, 'monthDay')}
            </AppText>
          </HStack>
          {item.kind === 'visit' && <VisitResults details={item.details} />}
          {(caption !== '' || status !== undefined) && (
            <HStack gap="sm" wrap>
              {status !== undefined && <Pill label={status} tone={tone} />}
              <AppText variant="caption" color="textTertiary" style={styles.caption}>
                {caption}
              </AppText>
            </HStack>
          )}
          {latestRecord && (
            <UnsentLabel recordType={latestRecord.recordType} id={latestRecord.id} />
          )}
        </Card>
      </Touchable>
    </HStack>
  );
}, isEqual);

function DayLabel({ cycleDay, isToday }: { cycleDay: number; isToday: boolean }): ReactNode {
  const { t } = useTranslation();
  const textProps = {
    maxFontSizeMultiplier: MAX_DAY_FONT_SCALE,
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
  };
  if (cycleDay < 1) {
    return (
      <AppText {...textProps} variant="tab" color="textTertiary">
        {t('records.timeline.beforeStart')}
      </AppText>
    );
  }
  return (
    <View accessible role="heading" aria-label={t('cycles.day', { day: cycleDay })}>
      <AppText
        {...textProps}
        variant="caption"
        color={isToday ? 'primary' : 'textTertiary'}
        align="center">
        {t('records.timeline.day')}
      </AppText>
      <AppText {...textProps} variant="metric" color={isToday ? 'primary' : 'text'} align="center">
        {cycleDay}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { width: 40, alignItems: 'center', paddingTop: spacing.sm },
  fill: { flex: 1 },
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  date: { maxWidth: '45%' },
  caption: { flexShrink: 1 },
});
