import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';
import { AppText } from '@components/ui/AppText';
import { useAnimatedProgress } from '@hooks/useAnimatedProgress';
import { useIsNarrowWindow } from '@hooks/useIsNarrowWindow';
import { durationsMs } from '@theme/tokens';
import { useTheme } from '@theme/useTheme';

const VIEW_BOX_SIZE = 132;
const STROKE_WIDTH = 12;
const CENTER = VIEW_BOX_SIZE / 2;
const RING = {
  cx: CENTER,
  cy: CENTER,
  r: CENTER - STROKE_WIDTH / 2,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface CycleDayGaugeProps {
  /** Zero or less before the cycle starts. */
  day: number;
  expectedDayCount: number;
}

export function CycleDayGauge({ day, expectedDayCount }: CycleDayGaugeProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const size = useIsNarrowWindow() ? 108 : VIEW_BOX_SIZE;
  const hasStarted = day > 0;
  const value = hasStarted ? day : 1 - day;
  const label = t(hasStarted ? 'home.cycleDay' : 'home.daysToStart');

  return (
    <View
      accessible
      aria-label={t('home.gaugeLabel', { label, value })}
      style={[styles.gauge, { width: size, height: size }]}>
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
        style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="gauge" x1="1" y1="0" x2="0" y2="0">
            <Stop offset="0" stopColor={colors.primary} />
            <Stop offset="1" stopColor={colors.primarySoft} />
          </LinearGradient>
        </Defs>
        <Circle {...RING} stroke={colors.inset} />
        {hasStarted && <ProgressArc fraction={Math.min(1, day / Math.max(1, expectedDayCount))} />}
      </Svg>
      <AppText variant="display" maxFontSizeMultiplier={1.1}>
        {value}
      </AppText>
      <AppText variant="caption" color="textTertiary" maxFontSizeMultiplier={1.1}>
        {label}
      </AppText>
    </View>
  );
}

function ProgressArc({ fraction }: { fraction: number }): ReactNode {
  const [drawnFraction, setDrawnFraction] = useState(0);
  const progress = useAnimatedProgress({
    initialValue: 0,
    target: fraction,
    durationMs: durationsMs.long,
    useNativeDriver: false,
  });

  useEffect(() => {
    const listenerId = progress.addListener(({ value }) => setDrawnFraction(value));
    return () => progress.removeListener(listenerId);
  }, [progress]);

  return (
    <Circle
      {...RING}
      stroke="url(#gauge)"
      strokeLinecap="round"
      strokeDasharray={[drawnFraction * CIRCUMFERENCE, CIRCUMFERENCE]}
      transform={`rotate(-90 ${CENTER} ${CENTER})`}
    />
  );
}

const styles = StyleSheet.create({ gauge: { alignItems: 'center', justifyContent: 'center' } });
