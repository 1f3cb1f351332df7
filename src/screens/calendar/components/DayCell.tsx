import { createContext, memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { AppText } from '@components/ui/AppText';
import { Dot } from '@components/ui/Dot';
import { Touchable } from '@components/ui/Touchable';
import { useRequiredContext } from '@context/useRequiredContext';
import { formatDate } from '@i18n/format';
import { i18n } from '@i18n/i18n';
import { createStylesHook } from '@theme/createStylesHook';
import { radius } from '@theme/tokens';
import { useTheme } from '@theme/useTheme';
import type { DayMarker } from '../dayMarkers';
import { getKindTone } from '../eventAppearance';

export interface MonthState {
  selectedDate: string;
  currentDate: string;
  markersByDate: ReadonlyMap<string, DayMarker[]>;
  onSelectDate: (date: string) => void;
}

/** The library passes a day only the marking fields that it defines, so days read this instead. */
export const MonthContext = createContext<MonthState | null>(null);
MonthContext.displayName = 'MonthContext';

export function DayCell({ date }: { date?: DateData }): ReactNode {
  const { selectedDate, currentDate, markersByDate, onSelectDate } =
    useRequiredContext(MonthContext);
  return (
    date && (
      <DayButton
        date={date.dateString}
        markers={markersByDate.get(date.dateString)}
        isSelected={date.dateString === selectedDate}
        isToday={date.dateString === currentDate}
        onSelectDate={onSelectDate}
      />
    )
  );
}

interface DayButtonProps {
  date: string;
  markers: DayMarker[] | undefined;
  isSelected: boolean;
  isToday: boolean;
  onSelectDate: (date: string) => void;
}

const DayButton = memo(function DayButton({
  date,
  markers = [],
  isSelected,
  isToday,
  onSelectDate,
}: DayButtonProps): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();
  const expectedMarker = markers.find((marker) => marker.isExpected);
  const ringStyle = expectedMarker && [
    styles.ring,
    { borderColor: tones[getKindTone(expectedMarker.kind)].accent },
  ];
  const labels = [
    formatDate(date, 'long'),
    isToday && t('common.today'),
    ...markers.map(getMarkerLabel),
  ];
  const unselectedColor = isToday ? 'primary' : 'text';

  return (
    <Touchable
      aria-label={labels.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={() => onSelectDate(date)}
      style={styles.cell}>
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        <AppText
          variant={isSelected || isToday ? 'bodyStrong' : 'body'}
          color={isSelected ? 'onPrimary' : unselectedColor}
          maxFontSizeMultiplier={1.3}>
          {Number(date.slice(8))}
        </AppText>
        {ringStyle && <View style={[ringStyle, isSelected && styles.outerRing]} />}
      </View>
      <View testID="day-dots" style={styles.dots}>
        {markers.map(({ kind }) => (
          <Dot key={kind} tone={getKindTone(kind)} />
        ))}
      </View>
    </Touchable>
  );
});

function getMarkerLabel({ kind, isExpected }: DayMarker): string {
  const label = i18n.t(`calendar.kinds.${kind}`);
  return isExpected ? i18n.t('calendar.expectedKind', { kind: label }) : label;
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
