import { usePlanOwnerName } from '@components/doses/usePlanOwnerName';
import type { MedicationPlan } from '@domain/records';
import { useUser } from '@hooks/queries/useAccount';

type ReminderStatus = 'on' | 'off' | 'offInSettings';

/** The user's "Medicine reminders" setting overrides the switch of each of their own plans. */
export function useReminderStatus({
  reminder,
  ownerRole,
}: Pick<MedicationPlan, 'reminder' | 'ownerRole'>): ReminderStatus {
  const { notifyEnabled } = useUser();
  const isOwnPlan = usePlanOwnerName(ownerRole) === undefined;
  if (!reminder) {
    return 'off';
  }
  return isOwnPlan && !notifyEnabled ? 'offInSettings' : 'on';
}
