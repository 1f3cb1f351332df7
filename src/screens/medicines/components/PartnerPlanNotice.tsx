import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlanOwnerName } from '@components/doses/usePlanOwnerName';
import { Notice } from '@components/ui/Notice';
import type { Role } from '@domain/records';

export function PartnerPlanNotice({ ownerRole }: { ownerRole: Role }): ReactNode {
  const { t } = useTranslation();
  const name = usePlanOwnerName(ownerRole);
  return (
    name !== undefined && (
      <Notice tone="warning" icon={Users} message={t('medicines.plan.partnerNotice', { name })} />
    )
  );
}
