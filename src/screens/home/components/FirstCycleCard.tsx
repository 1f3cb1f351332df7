import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/ui/Button';
import { EmptyState } from '@components/ui/EmptyState';
import { Notice } from '@components/ui/Notice';
import { useCouple } from '@hooks/queries/useAccount';
import { usePartner } from '@hooks/queries/useMembers';

export function FirstCycleCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { origin } = useCouple();
  const partner = usePartner();
  return (
    <>
      {origin === 'unlink' && !partner && <Notice message={t('home.unlinked')} />}
      <EmptyState title={t('home.empty.title')} message={t('home.empty.message')}>
        <Button
          icon={Plus}
          label={t('cycles.startNew')}
          onPress={() => navigation.navigate('CycleEditor')}
        />
      </EmptyState>
    </>
  );
}
