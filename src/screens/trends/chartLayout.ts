import { groupBy } from '@domain/collections';
import type { FolliclePoint, TrendPoint } from './trendSeries';

/** The smallest range of the day axis, so that one visit does not fill the chart. */
const MIN_DAY_SPAN = 4;
const AXIS_MARGIN_RATIO = 0.09;
const MAX_LABEL_COUNT = 6;
/** The horizontal distance between columns of follicles, as a ratio of the day axis. */
const FOLLICLE_OFFSET_RATIO = 0.028;
const MAX_FOLLICLE_OFFSET_DAYS = 0.28;

export interface DayAxis {
  minDay: number;
  maxDay: number;
  /** Days far enough apart to label, in order. The cycle's own and later days take precedence. */
  labelledDays: number[];
}

export function buildDayAxis(
  points: readonly TrendPoint[],
  overlayPoints: readonly TrendPoint[],
): DayAxis {
  const days = [...points, ...overlayPoints].map(({ day }) => day);
  const firstDay = Math.min(...days);
  const lastDay = Math.max(...days);
  const daySpan = Math.max(MIN_DAY_SPAN, lastDay - firstDay) * (1 + 2 * AXIS_MARGIN_RATIO);
  const minDay = (firstDay + lastDay - daySpan) / 2;

  const labelledDays: number[] = [];
  for (const { day } of [...overlayPoints, ...points].reverse()) {
    if (labelledDays.every((other) => Math.abs(other - day) >= daySpan / MAX_LABEL_COUNT)) {
      labelledDays.push(day);
    }
  }
  labelledDays.sort((first, second) => first - second);
  return { minDay, maxDay: minDay + daySpan, labelledDays };
}

/** Moves each follicle off its day, toward its side, into two columns so that equal sizes both show. */
export function offsetFollicles(
  points: readonly FolliclePoint[],
  { minDay, maxDay }: DayAxis,
): FolliclePoint[] {
  const offsetDays = Math.min(MAX_FOLLICLE_OFFSET_DAYS, (maxDay - minDay) * FOLLICLE_OFFSET_RATIO);
  return [...groupBy(points, ({ day, side }) => `${day} ${side}`).values()].flatMap((group) =>
    group.map((point, index) => {
      const direction = point.side === 'left' ? -1 : 1;
      return { ...point, day: point.day + direction * offsetDays * (0.5 + (index % 2)) };
    }),
  );
}
