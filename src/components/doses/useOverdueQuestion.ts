import { useTranslation } from 'react-i18next';
import type { Dose } from '@domain/doses/listDoses';
import { useOwnRole } from '@hooks/queries/useMembers';
import { usePlanOwnerName } from './usePlanOwnerName';

/** "Did you take this?", or the same about the partner if all `doses` are theirs. */
export function useOverdueQuestion(doses: readonly Dose[]): string {
  const { t } = useTranslation();
  const ownRole = useOwnRole();
  const ownerRoles = doses.map((dose) => dose.plan.ownerRole);
  const name = usePlanOwnerName(
    ownerRoles.includes(ownRole) ? ownRole : (ownerRoles[0] ?? ownRole),
  );
  return name ? t('medicines.agenda.partnerQuestion', { name }) : t('medicines.agenda.question');
}
