import { createContext, memo, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { Dot } from '@components/ui/Dot';
import { Touchable } from '@components/ui/Touchable';
import { useRequiredContext } from '@context/useRequiredContext';
import { createStylesHook } from '@theme/createStylesHook';
import { radius, typography } from '@theme/tokens';
import { useTheme } from '@theme/useTheme';
import type { MonthDay } from '../monthDays';
import { getKindTone } from '../eventAppearance';

export interface MonthState {
  selectedDate: string;
  daysByDate: ReadonlyMap<string, MonthDay>;
  onSelectDate: (date: string) => void;
}

/** The library passes a day only the marking fields that it defines, so days read this instead. */
export const MonthContext = createContext<MonthState | null>(null);
MonthContext.displayName = 'MonthContext';

export function DayCell({ date }: { date?: DateData }): ReactNode {
  const { selectedDate, daysByDate, onSelectDate } = useRequiredContext(MonthContext);
  return (
    <DayButton
      day={date && daysByDate.get(date.dateString)}
      isSelected={date?.dateString === selectedDate}
      onSelectDate={onSelectDate}
    />
  );
}

interface DayButtonProps {
  /** Undefined for one render after the month changes, until the library follows. */
  day: MonthDay | undefined;
  isSelected: boolean;
  onSelectDate: (date: string) => void;
}

const DayButton = memo(function DayButton({
  day,
  isSelected,
  onSelectDate,
}: DayButtonProps): ReactNode {
  const { tones } = useTheme();
  const styles = useStyles();
  if (!day) {
    return null;
  }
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
}, canSkipRender);

/** Skipping the render without a `day` keeps the views mounted for the next month to reuse. */
function canSkipRender(previous: DayButtonProps, next: DayButtonProps): boolean {
  return (
    next.day === undefined ||
    (next.day === previous.day &&
      next.isSelected === previous.isSelected &&
      next.onSelectDate === previous.onSelectDate)
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cell: { alignSelf: 'stretch', minHeight: 46, alignItems: 'center', gap: 3, paddingTop: 3 },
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
