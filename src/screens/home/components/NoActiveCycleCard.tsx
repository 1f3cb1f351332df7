import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/ui/Button';
import { EmptyState } from '@components/ui/EmptyState';
import { Notice } from '@components/ui/Notice';
import { useCouple } from '@hooks/queries/useAccount';
import { usePartner } from '@hooks/queries/useMembers';
import { useRecords } from '@hooks/queries/useRecords';

export function NoActiveCycleCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { origin } = useCouple();
  const partner = usePartner();
  const hasCycles = useRecords('cycle').length > 0;
  return (
    <>
      {origin === 'unlink' && !partner && !hasCycles && <Notice message={t('home.unlinked')} />}
      <EmptyState
        title={t(hasCycles ? 'home.empty.nextTitle' : 'home.empty.title')}
        message={t('home.empty.message')}>
        <Button
          icon={Plus}
          label={t('cycles.startNew')}
          onPress={() => navigation.navigate('CycleEditor')}
        />
      </EmptyState>
    </>
  );
}
