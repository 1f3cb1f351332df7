import { CommonActions } from '@react-navigation/native';
import { isSameYear } from 'date-fns/isSameYear';
import { getTestEventKind } from '@domain/calendar';
import { sortBy } from '@domain/collections';
import { sumCosts } from '@domain/costs';
import { parseDate } from '@domain/dates';
import type { MedicationSchedule, SyncRecord } from '@domain/records';
import { listVisitRecords } from '@domain/visits';
import {
  getIvfSummary,
  getPregnancyTestSummary,
  getPregnancyTestTitle,
  getTransferSummary,
} from '@i18n/embryoText';
import { formatDate, formatTime, formatYen, joinDetails } from '@i18n/format';
import { i18n } from '@i18n/i18n';
import { getScheduleSummary } from '@i18n/medicineText';
import { getVisitTitle } from '@i18n/visitText';
import type { MainStackParamList } from '@navigation/types';
import { getKindTone } from '@screens/calendar/eventAppearance';
import type { Tone } from '@theme/tones';
import type { ScheduleAction, TimelineItem } from './timelineItems';

export interface TimelineItemDescription {
  tone: Tone;
  title: string;
  detail?: string;
  /** Marks an item that has not happened yet. */
  status?: string;
  /** The most recently edited of the item's records. */
  latestRecord: SyncRecord | undefined;
  openAction: CommonActions.Action;
}

export function describeTimelineItem(
  item: TimelineItem,
  currentDate: string,
): TimelineItemDescription {
  const isFuture = item.date > currentDate;
  const timeText = item.time && formatTime(item.time);
  const status = isFuture ? i18n.t('records.timeline.scheduled') : undefined;

  switch (item.kind) {
    case 'period':
      return {
        tone: 'period',
        title: i18n.t('records.timeline.periodStarted'),
        detail: joinDetails([
          i18n.t(`cycles.steps.${item.cycle.step}`),
          !isSameYear(parseDate(item.date), parseDate(currentDate)) &&
            formatDate(item.date, 'month'),
        ]),
        latestRecord: item.cycle,
        openAction: createOpenAction('CycleEditor', { cycleId: item.id }),
      };
    case 'visit': {
      const { visit, costs } = item.details;
      const title = getVisitTitle(visit);
      return {
        tone: 'visit',
        title,
        detail: joinDetails([
          timeText,
          visit.clinic !== title && visit.clinic,
          costs.length > 0 && formatYen(sumCosts(costs)),
        ]),
        status: isFuture ? i18n.t('visits.appointment') : undefined,
        latestRecord: findLatestRecord(listVisitRecords(item.details)),
        openAction: createOpenAction('VisitEditor', { visitId: item.id }),
      };
    }
    case 'retrieval':
      return {
        tone: 'retrieval',
        title: i18n.t('records.timeline.retrieval'),
        detail: joinDetails([timeText, !isFuture && getIvfSummary(item.ivfRecord)]),
        status,
        latestRecord: item.ivfRecord,
        openAction: createOpenAction('IvfRecordEditor', { ivfRecordId: item.id }),
      };
    case 'transfer':
      return {
        tone: 'transfer',
        title: i18n.t('records.timeline.transfer'),
        detail: getTransferSummary(item.transfer.embryos),
        status,
        latestRecord: findLatestRecord(item.transfer.embryos),
        openAction: createOpenAction('TransferEditor', { embryoId: item.transfer.embryos[0]?.id }),
      };
    case 'pregnancyTest':
      return {
        tone: getKindTone(getTestEventKind(item.test)),
        title: getPregnancyTestTitle(item.test),
        detail: getPregnancyTestSummary(item.test),
        status,
        latestRecord: item.test,
        openAction: createOpenAction('PregnancyTestEditor', { pregnancyTestId: item.id }),
      };
    case 'medicine':
      return {
        tone: 'medication',
        title: i18n.t(`records.timeline.medicine.${isFuture ? 'future' : 'past'}.${item.action}`, {
          name: item.plan.name,
        }),
        detail: getScheduleDetail(item.action, item.schedule),
        latestRecord: item.schedule,
        openAction: createOpenAction('MedicationPlan', { planId: item.plan.id }),
      };
    case 'event':
      return {
        tone: getKindTone(item.event.kind),
        title: item.event.title,
        detail: joinDetails([timeText]),
        status: item.event.expected ? i18n.t('records.timeline.expected') : status,
        latestRecord: item.event,
        openAction: createOpenAction(
          item.event.kind === 'transfer' ? 'TransferEditor' : 'CalendarEventEditor',
          { calendarEventId: item.id },
        ),
      };
    case 'cost':
      return {
        tone: 'paid',
        title: item.cost.payee || i18n.t('costs.title'),
        detail: joinDetails([
          formatYen(item.cost.amountYen),
          i18n.t(`costs.categories.${item.cost.category}`),
        ]),
        latestRecord: item.cost,
        openAction: createOpenAction('CostEditor', { costId: item.id }),
      };
  }
}

/** Omits what the row's title and date already show. */
function getScheduleDetail(action: ScheduleAction, schedule: MedicationSchedule): string {
  if (action === 'once') {
    return joinDetails([schedule.dose, ...schedule.times.map(({ time }) => formatTime(time))]);
  }
  return action === 'stop' ? '' : getScheduleSummary(schedule);
}

function createOpenAction<Name extends keyof MainStackParamList>(
  name: Name,
  params: MainStackParamList[Name],
): CommonActions.Action {
  return CommonActions.navigate(name, params);
}

function findLatestRecord(records: readonly SyncRecord[]): SyncRecord | undefined {
  return sortBy(records, (record) => record.updatedAt).at(-1);
}
