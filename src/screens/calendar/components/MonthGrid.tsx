import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@components/ui/AppText';
import { HStack } from '@components/ui/Stack';
import { spacing } from '@theme/tokens';
import { splitIntoWeeks, type MonthDay } from '../monthDays';
import { DayCell } from './DayCell';

export interface MonthGridProps {
  days: readonly MonthDay[];
  selectedDate: string;
  onSelectDate: (date: string) => void;
}

/** Keys are positions, so that the next month reuses the mounted views. */
export function MonthGrid({ days, selectedDate, onSelectDate }: MonthGridProps): ReactNode {
  return (
    <>
      <WeekdayHeader />
      {splitIntoWeeks(days).map((week, weekIndex) => (
        <HStack key={weekIndex} align="flex-start">
          {week.map((day, weekday) =>
            day ? (
              <DayCell
                key={weekday}
                day={day}
                isSelected={day.date === selectedDate}
                onSelectDate={onSelectDate}
              />
            ) : (
              <View key={weekday} style={styles.fill} />
            ),
          )}
        </HStack>
      ))}
    </>
  );
}

const WeekdayHeader = memo(function WeekdayHeader(): ReactNode {
  const { t } = useTranslation();
  return (
    <HStack aria-hidden style={styles.weekdays}>
      {[...t('calendar.weekdayInitials')].map((initial, index) => (
        <AppText
          key={index}
          variant="caption"
          color="textTertiary"
          align="center"
          maxFontSizeMultiplier={1.3}
          style={styles.fill}>
          {initial}
        </AppText>
      ))}
    </HStack>
  );
});

const styles = StyleSheet.create({
  weekdays: { marginBottom: spacing.xs },
  fill: { flex: 1 },
});
