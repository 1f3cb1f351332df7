import { z } from 'zod';
import { requiredCycleIdSchema } from '@components/form/clinicalSchemas';
import { dateSchema, timeSchema } from '@components/form/fieldSchemas';
import { sortBy } from '@domain/collections';
import {
  buildTransferChanges,
  buildUndoTransferChanges,
  isTransferable,
  type Transfer,
} from '@domain/embryos';
import { buildSaveChanges } from '@domain/recordChanges';
import type { CalendarEvent, Embryo, IvfRecord, RecordChange } from '@domain/records';
import { formatDate } from '@i18n/format';
import { i18n } from '@i18n/i18n';

const fieldsSchema = z.object({
  cycleId: requiredCycleIdSchema,
  date: dateSchema,
  time: timeSchema.nullable(),
  embryoIds: z.array(z.string()),
});

export type TransferFormValues = z.input<typeof fieldsSchema>;
export type TransferFormOutput = z.output<typeof fieldsSchema>;

export interface TransferRecords {
  /** The recorded transfer that the form edits. */
  transfer: Transfer | undefined;
  /** The scheduled transfer that the form edits. */
  event: CalendarEvent | undefined;
  embryos: readonly Embryo[];
  ivfRecords: readonly IvfRecord[];
  calendarEvents: readonly CalendarEvent[];
}

export function createTransferFormSchema({
  transfer,
  embryos,
  ivfRecords,
}: TransferRecords): z.ZodType<TransferFormOutput, TransferFormValues> {
  return fieldsSchema.superRefine(({ date, embryoIds }, context) => {
    const selectedEmbryos = listSelectedEmbryos(embryos, embryoIds);
    if (transfer && selectedEmbryos.length === 0) {
      const message = i18n.t('embryos.transfer.embryoRequired');
      context.addIssue({ code: 'custom', path: ['embryoIds'], message });
    }
    const laterRetrieval = ivfRecords.find(
      ({ id, retrievalDate }) =>
        retrievalDate > date && selectedEmbryos.some(({ ivfRecordId }) => ivfRecordId === id),
    );
    if (laterRetrieval) {
      const message = i18n.t('embryos.transfer.beforeRetrieval', {
        date: formatDate(laterRetrieval.retrievalDate, 'full'),
      });
      context.addIssue({ code: 'custom', path: ['date'], message });
    }
  });
}

/** `embryoIds` can name an embryo that the partner has deleted since it was selected. */
export function listSelectedEmbryos(
  embryos: readonly Embryo[],
  embryoIds: readonly string[],
): Embryo[] {
  return embryos.filter(({ id }) => embryoIds.includes(id));
}

/** The scheduled transfers of the cycle `cycleId` and those of no cycle, the earliest first. */
export function listScheduledTransfers(
  calendarEvents: readonly CalendarEvent[],
  cycleId: string | undefined,
): CalendarEvent[] {
  const events = calendarEvents.filter(
    (event) => event.kind === 'transfer' && (event.cycleId ?? cycleId) === cycleId,
  );
  return sortBy(events, (event) => event.date);
}

export function isSelectable(embryo: Embryo, transfer: Transfer | undefined): boolean {
  return isTransferable(embryo) || (transfer?.embryos.includes(embryo) ?? false);
}

/** With no embryo selected, the transfer is scheduled as a calendar event. */
export function buildTransferFormChanges(
  { cycleId, date, time, embryoIds }: TransferFormOutput,
  { transfer, event, embryos, ivfRecords, calendarEvents }: TransferRecords,
): RecordChange[] {
  const selectedEmbryos = listSelectedEmbryos(embryos, embryoIds);
  if (selectedEmbryos.length === 0) {
    const title = event?.title ?? i18n.t('embryos.transfer.title');
    const expected = event?.expected ?? false;
    const fields = { cycleId, date, time, title, expected };
    return buildSaveChanges('calendarEvent', event, { ...fields, kind: 'transfer' });
  }
  const deselectedEmbryos = transfer?.embryos.filter(({ id }) => !embryoIds.includes(id)) ?? [];
  const sameDayEvents = listScheduledTransfers(calendarEvents, cycleId).filter(
    (candidate) => candidate.date === date,
  );
  const replacedEvents = calendarEvents.filter(
    (candidate) => candidate.id === event?.id || sameDayEvents.includes(candidate),
  );
  return [
    ...buildTransferChanges({ cycleId, date, embryos: selectedEmbryos }),
    ...buildUndoTransferChanges(deselectedEmbryos, ivfRecords),
    ...replacedEvents.map(({ recordType, id }): RecordChange => ({
      operation: 'delete',
      recordType,
      id,
    })),
  ];
}
