import { useState, type ReactNode } from 'react';
import type { Cycle, RecordChange } from '@domain/records';
import {
  CycleClosingSheet,
  type ClosingReason,
  type CycleClosingSheetProps,
} from './components/CycleClosingSheet';

interface CycleClosing {
  /** Asks how `cycle` ended. Resolves with the changes that close it, or null if cancelled. */
  requestClosing: (cycle: Cycle, reason: ClosingReason) => Promise<RecordChange[] | null>;
  closingSheet: ReactNode;
}

export function useCycleClosing(): CycleClosing {
  const [request, setRequest] = useState<CycleClosingSheetProps | null>(null);

  const requestClosing: CycleClosing['requestClosing'] = (cycle, reason) =>
    new Promise((resolve) => {
      function onAnswer(changes: RecordChange[] | null): void {
        setRequest(null);
        resolve(changes);
      }
      setRequest({ cycle, reason, onAnswer });
    });

  return { requestClosing, closingSheet: request && <CycleClosingSheet {...request} /> };
}
