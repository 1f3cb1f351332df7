import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { AppText } from '@components/ui/AppText';
import { Card } from '@components/ui/Card';
import { IconButton } from '@components/ui/IconButton';
import { HStack } from '@components/ui/Stack';
import { useLanguage } from '@hooks/useLanguage';
import { formatDate } from '@i18n/format';
import { spacing } from '@theme/tokens';
import { getDateInOtherMonth, getMonthStart } from '../calendarDates';
import { setCalendarLanguage } from '../calendarLocale';
import { CalendarLegend } from './CalendarLegend';
import { DayCell, MonthContext, type MonthState } from './DayCell';

/** The card and the day cells supply every colour. */
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const SWIPE_ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 32;

export function MonthCard({
  currentDate,
  ...monthState
}: MonthState & { currentDate: string }): ReactNode {
  const { t } = useTranslation();
  const { selectedDate, onSelectDate } = monthState;
  const language = useLanguage();
  const monthStart = getMonthStart(selectedDate);

  useEffect(() => setCalendarLanguage(language), [language]);

  function changeMonth(monthCount: number): void {
    onSelectDate(getDateInOtherMonth(selectedDate, monthCount, currentDate));
  }

  // The library's own swipe also claims vertical drags, which would stop the page from scrolling.
  const swipeGesture = usePanGesture({
    activeOffsetX: [-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE],
    failOffsetY: [-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE],
    onDeactivate: ({ translationX, canceled }) => {
      if (!canceled && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        changeMonth(-Math.sign(translationX));
      }
    },
  });

  return (
    <Card style={styles.card}>
      <HStack>
        <IconButton
          icon={ChevronLeft}
          variant="plain"
          accessibilityLabel={t('calendar.previousMonth')}
          onPress={() => changeMonth(-1)}
        />
        <AppText
          role="heading"

          variant="heading"
          align="center"
          style={styles.fill}>
          {formatDate(monthStart, 'month')}
        </AppText>
        <IconButton
          icon={ChevronRight}
          variant="plain"
          accessibilityLabel={t('calendar.nextMonth')}
          onPress={() => changeMonth(1)}
        />
      </HStack>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false}>
          <MonthContext value={monthState}>
            <MonthGrid monthStart={monthStart} />
          </MonthContext>
        </View>
      </GestureDetector>
      <CalendarLegend />
    </Card>
  );
}

const MonthGrid = memo(function MonthGrid({ monthStart }: { monthStart: string }): ReactNode {
  // Despite its name, `initialDate` sets the month whenever it changes.
  return (
    <Calendar
      initialDate={monthStart}
      hideExtraDays
      theme={CALENDAR_THEME}
      style={styles.calendar}
      customHeader={renderWeekdays}
      dayComponent={DayCell}
    />
  );
});

function renderWeekdays(): ReactNode {
  return <WeekdayHeader />;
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
  card: { gap: 0, padding: spacing.xs },
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { marginBottom: spacing.xs },
  fill: { flex: 1 },
});
