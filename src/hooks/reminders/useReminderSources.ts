import { useMemo } from 'react';
import type { MedicationPlan } from '@domain/records';
import { isPaidTierActive } from '@domain/subscription';
import { useCouple, useUser } from '../queries/useAccount';
import { useOwnRole, usePartner } from '../queries/useMembers';
import { useRecords } from '../queries/useRecords';
import { useNow } from '../useNow';

interface ReminderSources {
  /** The plans that this phone schedules reminders for. */
  ownPlans: MedicationPlan[];
  /** The partner's plans that the server sends pushes for. */
  pushedPlans: MedicationPlan[];
}

export function useReminderSources(): ReminderSources {
  const plans = useRecords('medicationPlan');
  const { notifyEnabled } = useUser();
  const ownRole = useOwnRole();
  const isLinked = usePartner() !== undefined;
  const isPaid = isPaidTierActive(useCouple(), useNow());

  return useMemo(() => {
    const enabledPlans = plans.filter((plan) => notifyEnabled && plan.reminder);
    const isOwnPlan = (plan: MedicationPlan): boolean => !isLinked || plan.ownerRole === ownRole;
    return {
      ownPlans: enabledPlans.filter(isOwnPlan),
      pushedPlans: enabledPlans.filter((plan) => isPaid && !isOwnPlan(plan)),
    };
  }, [plans, notifyEnabled, ownRole, isLinked, isPaid]);
}
