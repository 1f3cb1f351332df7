import { z } from 'zod';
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
import { i18n } from '@i18n/i18n';

/** Saving without embryos schedules a transfer. */
export const transferFormSchema = z.object({
  cycleId: z
    .string()
    .nullable()
    .pipe(z.string({ error: () => i18n.t('validation.choiceRequired') })),
  date: dateSchema,
  time: timeSchema.nullable(),
  embryoIds: z.array(z.string()),
});

export const recordedTransferFormSchema = transferFormSchema.refine(
  ({ embryoIds }) => embryoIds.length > 0,
  { path: ['embryoIds'], error: () => i18n.t('embryos.transfer.embryoRequired') },
);

export type TransferFormValues = z.input<typeof transferFormSchema>;
export type TransferFormOutput = z.output<typeof transferFormSchema>;

export interface TransferRecords {
  /** The recorded transfer that the form edits. */
  transfer: Transfer | undefined;
  /** The scheduled transfer that the form edits. */
  event: CalendarEvent | undefined;
  embryos: readonly Embryo[];
  ivfRecords: readonly IvfRecord[];
  calendarEvents: readonly CalendarEvent[];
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

export function buildTransferFormChanges(
  { cycleId, date, time, embryoIds }: TransferFormOutput,
  { transfer, event, embryos, ivfRecords, calendarEvents }: TransferRecords,
): RecordChange[] {
  if (embryoIds.length === 0) {
    const title = event?.title ?? i18n.t('embryos.transfer.title');
    const expected = event?.expected ?? false;
    const fields = { cycleId, date, time, title, expected };
    return buildSaveChanges('calendarEvent', event, { ...fields, kind: 'transfer' });
  }
  const pickedEmbryos = embryos.filter(({ id }) => embryoIds.includes(id));
  const unpickedEmbryos = transfer?.embryos.filter(({ id }) => !embryoIds.includes(id)) ?? [];
  const sameDayEvents = listScheduledTransfers(calendarEvents, cycleId).filter(
    (candidate) => candidate.date === date,
  );
  const replacedEvents = calendarEvents.filter(
    (candidate) => candidate.id === event?.id || sameDayEvents.includes(candidate),
  );
  return [
    ...buildTransferChanges({ cycleId, date, embryos: pickedEmbryos }),
    ...buildUndoTransferChanges(unpickedEmbryos, ivfRecords),
    ...replacedEvents.map(({ recordType, id }): RecordChange => ({
      operation: 'delete',
      recordType,
      id,
    })),
  ];
}
