import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import { Dot } from '@components/ui/Dot';
import { Touchable } from '@components/ui/Touchable';
import { createStylesHook } from '@theme/createStylesHook';
import { radius, typography } from '@theme/tokens';
import { useTheme } from '@theme/useTheme';
import type { MonthDay } from '../monthDays';
import { getKindTone } from '../eventAppearance';

interface DayCellProps {
  day: MonthDay;
  isSelected: boolean;
  onSelectDate: (date: string) => void;
}

export const DayCell = memo(function DayCell({
  day,
  isSelected,
  onSelectDate,
}: DayCellProps): ReactNode {
  const { tones } = useTheme();
  const styles = useStyles();
  const { date, label, isToday, markers } = day;
  const expectedMarker = markers.find((marker) => marker.isExpected);
  const ringColor = expectedMarker && tones[getKindTone(expectedMarker.kind)].accent;

  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onSelectDate(date)}
      style={styles.cell}>
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        <Text
          maxFontSizeMultiplier={1.3}
          style={[
            styles.number,
            isToday && styles.todayNumber,
            isSelected && styles.selectedNumber,
          ]}>
          {Number(date.slice(8))}
        </Text>
        {ringColor && (
          <View style={[styles.ring, isSelected && styles.outerRing, { borderColor: ringColor }]} />
        )}
      </View>
      <View testID="day-dots" style={styles.dots}>
        {markers.map(({ kind }) => (
          <Dot key={kind} tone={getKindTone(kind)} />
        ))}
      </View>
    </Touchable>
  );
}, isEqual);

const useStyles = createStylesHook(({ colors }) => ({
  cell: { flex: 1, minHeight: 46, alignItems: 'center', gap: 3, paddingTop: 3 },
  circle: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  today: { backgroundColor: colors.primaryTint },
  selected: { backgroundColor: colors.primary },
  number: { ...typography.body, color: colors.text },
  todayNumber: { ...typography.bodyStrong, color: colors.primary },
  selectedNumber: { ...typography.bodyStrong, color: colors.onPrimary },
  ring: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: radius.pill,
  },
  outerRing: { inset: -3 },
  dots: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 2 },
}));
