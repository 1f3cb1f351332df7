import { useTranslation } from 'react-i18next';
import type { Member } from '@api/types';
import type { Role } from '@domain/records';
import { useCouple, useUser } from './useAccount';

/** The other member of the couple, if there is one. */
export function usePartner(): Member | undefined {
  const user = useUser();
  return useCouple().members.find((member) => member.id !== user.id);
}

export function useOwnRole(): Role {
  const user = useUser();
  return useCouple().patientId === user.id ? 'patient' : 'partner';
}

/** The display name of each role's member, or the role's own name while nobody holds it. */
export function useRoleNames(): Record<Role, string> {
  const { t } = useTranslation();
  const { members, patientId } = useCouple();
  const patient = members.find((member) => member.id === patientId);
  const partner = members.find((member) => member.id !== patientId);
  return {
    patient: patient?.displayName ?? t('common.roles.patient'),
    partner: partner?.displayName ?? t('common.roles.partner'),
  };
}

export function usePartnerName(): string {
  const { t } = useTranslation();
  return usePartner()?.displayName ?? t('common.roles.partner');
}
