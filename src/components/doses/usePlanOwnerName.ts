import type { Role } from '@domain/records';
import { useOwnRole, usePartner, useRoleNames } from '@hooks/queries/useMembers';

/** The partner's name if `ownerRole` is theirs. A solo user's plans are all their own. */
export function usePlanOwnerName(ownerRole: Role): string | undefined {
  const ownRole = useOwnRole();
  const partner = usePartner();
  const roleNames = useRoleNames();
  return partner && ownerRole !== ownRole ? roleNames[ownerRole] : undefined;
}
