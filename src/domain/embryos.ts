import { groupBy, sortBy } from './collections';
import { countDaysBetween } from './dates';
import { buildUpdateChanges } from './recordChanges';
import type { Embryo, IvfRecord, RecordChange } from './records';

export type EmbryoStage = Embryo['stage'];
export type EmbryoStatus = Embryo['status'];

export const EMBRYO_STAGES = [
  'cleavage',
  'morula',
  'early_blastocyst',
  'blastocyst',
] as const satisfies EmbryoStage[];

export const EMBRYO_STATUSES = [
  'frozen',
  'fresh',
  'transferred',
  'discarded',
] as const satisfies EmbryoStatus[];

/** The embryos that share a transfer cycle and date. No record stores a transfer. */
export interface Transfer {
  /** Null once the cycle of the transfer is deleted. */
  cycleId: string | null;
  date: string;
  embryos: Embryo[];
}

export function getDefaultStage(day: number): EmbryoStage {
  if (day >= 5) {
    return 'blastocyst';
  }
  return day === 4 ? 'morula' : 'cleavage';
}

/** Orders by day, then by grade with ungraded embryos last. The order implies no ranking. */
export function sortEmbryos<Item extends Pick<Embryo, 'id' | 'day' | 'grade'>>(
  embryos: readonly Item[],
): Item[] {
  return sortBy(embryos, ({ day, grade, id }) => `${day} ${grade ?? '\uFFFF'} ${id}`);
}

export function isTransferable({ status }: Pick<Embryo, 'status'>): boolean {
  return status === 'frozen' || status === 'fresh';
}

/** Returns the transfers of `embryos`, the earliest first. */
export function listTransfers(embryos: readonly Embryo[]): Transfer[] {
  const groups = groupBy(embryos, (embryo) => `${embryo.transferDate} ${embryo.transferCycleId}`);
  const transfers = [...groups.values()].flatMap((group) => {
    const [first] = group;
    return first?.transferDate
      ? { cycleId: first.transferCycleId, date: first.transferDate, embryos: sortEmbryos(group) }
      : [];
  });
  return sortBy(transfers, (transfer) => transfer.date);
}

export function buildTransferChanges({ cycleId, date, embryos }: Transfer): RecordChange[] {
  return embryos.flatMap((embryo) =>
    buildUpdateChanges('embryo', embryo, {
      status: 'transferred',
      transferDate: date,
      transferCycleId: cycleId,
    }),
  );
}

export function buildUndoTransferChanges(
  embryos: readonly Embryo[],
  ivfRecords: readonly IvfRecord[],
): RecordChange[] {
  return embryos.flatMap((embryo) =>
    buildUpdateChanges('embryo', embryo, {
      status: isFreshTransfer(embryo, ivfRecords) ? 'fresh' : 'frozen',
      transferDate: null,
      transferCycleId: null,
    }),
  );
}

/** Gives each record whose frozen count is null the count of its embryos that are or were frozen. */
export function fillFrozenCounts(
  ivfRecords: readonly IvfRecord[],
  embryos: readonly Embryo[],
): IvfRecord[] {
  const frozenEmbryos = embryos.filter(
    (embryo) =>
      embryo.status === 'frozen' ||
      (embryo.status === 'transferred' && !isFreshTransfer(embryo, ivfRecords)),
  );
  const embryosByRecordId = groupBy(frozenEmbryos, ({ ivfRecordId }) => ivfRecordId);
  return ivfRecords.map((ivfRecord) => ({
    ...ivfRecord,
    frozen: ivfRecord.frozen ?? embryosByRecordId.get(ivfRecord.id)?.length ?? null,
  }));
}

/** The earlier status is not stored. A fresh embryo is transferred `day` days after retrieval. */
function isFreshTransfer(embryo: Embryo, ivfRecords: readonly IvfRecord[]): boolean {
  const ivfRecord = ivfRecords.find(({ id }) => id === embryo.ivfRecordId);
  return (
    ivfRecord !== undefined &&
    embryo.transferDate !== null &&
    countDaysBetween(ivfRecord.retrievalDate, embryo.transferDate) === embryo.day
  );
}
