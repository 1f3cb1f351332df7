import type { ReactNode } from 'react';
import { buildActivateChange } from '@domain/cycles';
import { buildSaveChanges, buildUpdateChanges } from '@domain/recordChanges';
import type { Cycle, RecordChange } from '@domain/records';
import { useActiveCycle } from '@hooks/queries/useCycles';
import type { ClosingReason } from './components/CycleClosingSheet';
import type { CycleFormOutput } from './cycleForm';
import { useCycleClosing } from './useCycleClosing';
import { useRunningCyclePlans } from './useRunningCyclePlans';

/** Null if the user cancels the closing sheet. */
type PendingChanges = Promise<RecordChange[] | null>;

interface CycleChanges {
  buildCreation: (fields: CycleFormOutput) => PendingChanges;
  buildEdit: (cycle: Cycle, fields: CycleFormOutput) => PendingChanges;
  buildClosing: (cycle: Cycle, fields: CycleFormOutput) => PendingChanges;
  buildActivation: (cycle: Cycle, fields: CycleFormOutput) => PendingChanges;
  closingSheet: ReactNode;
}

/** Builds the changes of each action of the cycle editor, asking in `closingSheet` where needed. */
export function useCycleChanges(cycleId: string | undefined): CycleChanges {
  const activeCycle = useActiveCycle();
  const hasRunningPlans = useRunningCyclePlans(cycleId).length > 0;
  const { requestClosing, closingSheet } = useCycleClosing();

  /** Precedes `changes`, which activate a cycle, with those that close the active one. */
  async function replaceActiveCycle(changes: RecordChange[]): PendingChanges {
    const closingChanges = activeCycle ? await requestClosing(activeCycle, 'replacement') : [];
    return closingChanges && [...closingChanges, ...changes];
  }

  async function buildClosing(
    cycle: Cycle,
    fields: CycleFormOutput,
    reason: ClosingReason = 'closing',
  ): PendingChanges {
    const closingChanges = await requestClosing({ ...cycle, ...fields }, reason);
    return closingChanges && [...buildUpdateChanges('cycle', cycle, fields), ...closingChanges];
  }

  async function buildCreation(fields: CycleFormOutput): PendingChanges {
    const status = fields.outcome === null ? 'active' : 'closed';
    const changes = buildSaveChanges('cycle', undefined, { ...fields, status });
    return status === 'active' ? replaceActiveCycle(changes) : changes;
  }

  /** A medicine that continued after one outcome, such as a pregnancy, may stop after another. */
  async function buildEdit(cycle: Cycle, fields: CycleFormOutput): PendingChanges {
    return fields.outcome !== cycle.outcome && hasRunningPlans
      ? buildClosing(cycle, fields, 'outcomeChange')
      : buildUpdateChanges('cycle', cycle, fields);
  }

  function buildActivation(cycle: Cycle, fields: CycleFormOutput): PendingChanges {
    return replaceActiveCycle([
      ...buildUpdateChanges('cycle', cycle, fields),
      buildActivateChange(cycle),
    ]);
  }

  return { buildCreation, buildEdit, buildClosing, buildActivation, closingSheet };
}
