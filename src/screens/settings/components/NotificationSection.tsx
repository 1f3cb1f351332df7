import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@components/ui/Row';
import { RowGroup } from '@components/ui/RowGroup';
import { SectionTitle } from '@components/ui/SectionTitle';
import { SwitchRow } from '@components/ui/SwitchRow';
import { useServices } from '@context/ServicesContext';
import { useUpdateAccount, useUser } from '@hooks/queries/useAccount';
import { useNotificationPermissions } from '@hooks/useNotificationPermissions';
import { useShowError } from '@hooks/useShowError';

const SWITCHES = [
  { name: 'notifyEnabled', icon: BellRing },
  { name: 'showsMedicineNames', icon: Eye },
] as const;

export function NotificationSection(): ReactNode {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const showError = useShowError();
  const user = useUser();
  const updateAccount = useUpdateAccount();
  const { permissions, requestPermission } = useNotificationPermissions();
  const shownUser = updateAccount.isPending ? { ...user, ...updateAccount.variables } : user;

  function changePermission(): void {
    void (permissions?.status === 'undetermined'
      ? requestPermission()
      : notifications.openNotificationSettings());
  }

  return (
    <>
      <SectionTitle title={t('settings.notifications.title')} />
      <RowGroup>
        <Row
          icon={Bell}
          tone={permissions?.status === 'denied' ? 'warning' : 'primary'}
          title={t('settings.notifications.permission')}
          detail={
            permissions ? t(`settings.notifications.${permissions.status}`) : t('common.loading')
          }
          onPress={changePermission}
        />
        {SWITCHES.map(({ name, icon }) => (
          <SwitchRow
            key={name}
            icon={icon}
            title={t(`settings.notifications.${name}`)}
            detail={t(`settings.notifications.${name}Detail`)}
            value={shownUser[name] === true}
            onChange={(value) => updateAccount.mutate({ [name]: value }, { onError: showError })}
          />
        ))}
      </RowGroup>
    </>
  );
}
