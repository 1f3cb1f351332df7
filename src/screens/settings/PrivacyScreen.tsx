import Bug from 'lucide-react-native/icons/bug';
import Cloud from 'lucide-react-native/icons/cloud';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackPage } from '@components/StackPage';
import { PageIntro } from '@components/ui/PageIntro';
import { Row } from '@components/ui/Row';
import { RowGroup } from '@components/ui/RowGroup';

const TOPICS = [
  { key: 'server', icon: Cloud },
  { key: 'phone', icon: Smartphone },
  { key: 'tracking', icon: EyeOff },
  { key: 'crashes', icon: Bug },
  { key: 'deletion', icon: Trash },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackPage title={t('settings.privacy.title')}>
      <PageIntro
        icon={ShieldCheck}
        title={t('settings.privacy.heading')}
        message={t('auth.welcome.privacy')}
      />
      <RowGroup>
        {TOPICS.map(({ key, icon }) => (
          <Row
            key={key}
            icon={icon}
            title={t(`settings.privacy.${key}.title`)}
            detail={t(`settings.privacy.${key}.detail`)}
          />
        ))}
      </RowGroup>
    </StackPage>
  );
}
