import { useState } from 'react';
import { useEditedRecord } from '@components/form/useEditedRecord';
import { listTransfers } from '@domain/embryos';
import { useActiveCycle } from '@hooks/queries/useCycles';
import { useRecords } from '@hooks/queries/useRecords';
import type { MainStackParamList } from '@navigation/types';
import { listScheduledTransfers, type TransferRecords } from './transferForm';

interface EditedTransfer extends TransferRecords {
  /** The cycle of a new transfer. */
  defaultCycleId: string | undefined;
  isDeleted: boolean;
  isMissing: boolean;
}

/**
 * Resolves `params` to a recorded transfer, a scheduled one or neither. The choice is made once,
 * so the editor follows a transfer whose date changes.
 */
export function useEditedTransfer(params: MainStackParamList['TransferEditor']): EditedTransfer {
  const embryos = useRecords('embryo');
  const ivfRecords = useRecords('ivfRecord');
  const calendarEvents = useRecords('calendarEvent');
  const activeCycle = useActiveCycle();
  const defaultCycleId = params.cycleId ?? activeCycle?.id;
  const transfers = listTransfers(embryos);

  const [target] = useState((): { embryoIds: string[]; calendarEventId?: string } => {
    if (params.calendarEventId !== undefined) {
      return { embryoIds: [], calendarEventId: params.calendarEventId };
    }
    const openedTransfer = transfers.find(
      (candidate) =>
        candidate.embryos.some(({ id }) => id === params.embryoId) ||
        (candidate.cycleId === defaultCycleId && candidate.date === params.date),
    );
    if (openedTransfer) {
      return { embryoIds: openedTransfer.embryos.map(({ id }) => id) };
    }
    const scheduledEvent = listScheduledTransfers(calendarEvents, defaultCycleId).find((event) =>
      params.date === undefined ? event.cycleId !== null : event.date === params.date,
    );
    return { embryoIds: [], calendarEventId: scheduledEvent?.id };
  });

  const {
    record: event,
    isDeleted,
    isMissing,
  } = useEditedRecord('calendarEvent', target.calendarEventId);
  const transfer = transfers.find((candidate) =>
    candidate.embryos.some(({ id }) => target.embryoIds.includes(id)),
  );
  return {
    transfer,
    event,
    embryos,
    ivfRecords,
    calendarEvents,
    defaultCycleId,
    isDeleted: isDeleted || (target.embryoIds.length > 0 && !transfer),
    isMissing,
  };
}
