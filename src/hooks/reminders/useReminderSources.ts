import { useMemo } from 'react';
import { listRunningPlans } from '@domain/doses/runningPlans';
import type { MedicationPlan } from '@domain/records';
import { isPaidTierActive } from '@domain/subscription';
import { useCouple, useUser } from '../queries/useAccount';
import { useOwnRole, usePartner } from '../queries/useMembers';
import { useRecords } from '../queries/useRecords';
import { useNow } from '../useNow';

interface ReminderSources {
  /** The plans that this phone schedules reminders for, including those that have ended. */
  ownPlans: MedicationPlan[];
  expectsOwnReminders: boolean;
  /** Whether the server will send pushes for a plan of the partner. */
  expectsPushes: boolean;
}

export function useReminderSources(): ReminderSources {
  const plans = useRecords('medicationPlan');
  const schedules = useRecords('medicationSchedule');
  const { notifyEnabled } = useUser();
  const ownRole = useOwnRole();
  const isLinked = usePartner() !== undefined;
  const now = useNow();
  const isPaid = isPaidTierActive(useCouple(), now);

  return useMemo(() => {
    const isOwnPlan = (plan: MedicationPlan): boolean => !isLinked || plan.ownerRole === ownRole;
    const enabledPlans = plans.filter((plan) => notifyEnabled && plan.reminder);
    const runningPlans = listRunningPlans(enabledPlans, schedules, now);
    return {
      ownPlans: enabledPlans.filter(isOwnPlan),
      expectsOwnReminders: runningPlans.some(isOwnPlan),
      expectsPushes: isPaid && !runningPlans.every(isOwnPlan),
    };
  }, [plans, schedules, notifyEnabled, ownRole, isLinked, isPaid, now]);
}
