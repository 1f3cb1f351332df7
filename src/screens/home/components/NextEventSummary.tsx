import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@components/ui/AppText';
import { Dot } from '@components/ui/Dot';
import { HStack, VStack } from '@components/ui/Stack';
import { useServices } from '@context/ServicesContext';
import { countDaysBetween, getTimeInZone } from '@domain/dates';
import { isUpcoming } from '@domain/pendingItems';
import { usePendingItems } from '@hooks/queries/useCalendarItems';
import { useCurrentDate, useNow } from '@hooks/useNow';
import { getCalendarItemSummary, getCalendarItemTitle } from '@i18n/calendarText';
import { formatDate, formatTime, joinDetails } from '@i18n/format';
import { getKindTone } from '@screens/calendar/eventAppearance';

export function NextEventSummary(): ReactNode {
  const { t } = useTranslation();
  const currentDate = useCurrentDate();
  const { locale } = useServices();
  const now = { date: currentDate, time: getTimeInZone(useNow(), locale.getTimeZone()) };
  const item = usePendingItems().find((candidate) => isUpcoming(candidate, now));
  if (!item) {
    return null;
  }
  const count = countDaysBetween(currentDate, item.date);
  const labelKey = (['today', 'tomorrow'] as const)[count] ?? 'later';
  const dateText = formatDate(item.date, 'monthDay');

  return (
    <VStack>
      <AppText variant="caption" color="textTertiary">
        {t(`calendar.next.${labelKey}`, { count })}
      </AppText>
      <HStack gap="xs">
        <Dot tone={getKindTone(item.kind)} />
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
          {getCalendarItemTitle(item)}
        </AppText>
      </HStack>
      <AppText variant="caption" color="textTertiary" numberOfLines={2}>
        {joinDetails([
          item.time ? `${dateText} ${formatTime(item.time)}` : dateText,
          getCalendarItemSummary(item),
        ])}
      </AppText>
    </VStack>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
