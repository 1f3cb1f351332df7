import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { AppText } from '@components/ui/AppText';
import { Card } from '@components/ui/Card';
import { IconButton } from '@components/ui/IconButton';
import { HStack } from '@components/ui/Stack';
import { formatDate } from '@i18n/format';
import { spacing } from '@theme/tokens';
import { getDateInOtherMonth } from '../calendarDates';
import { CalendarLegend } from './CalendarLegend';
import { MonthGrid, type MonthGridProps } from './MonthGrid';

const SWIPE_ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 32;

export function MonthCard({
  currentDate,
  ...gridProps
}: MonthGridProps & { currentDate: string }): ReactNode {
  const { t } = useTranslation();
  const { selectedDate, onSelectDate } = gridProps;

  function changeMonth(monthCount: number): void {
    const date = getDateInOtherMonth(selectedDate, monthCount, currentDate);
    onSelectDate(date);
    AccessibilityInfo.announceForAccessibility(formatDate(date, 'month'));
  }

  // A vertical drag fails the gesture, so that the page still scrolls.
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
        <AppText role="heading" variant="heading" align="center" style={styles.fill}>
          {formatDate(selectedDate, 'month')}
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
          <MonthGrid {...gridProps} />
        </View>
      </GestureDetector>
      <CalendarLegend />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.xs },
  fill: { flex: 1 },
});
