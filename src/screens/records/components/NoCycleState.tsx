import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/ui/Button';
import { EmptyState } from '@components/ui/EmptyState';

export function NoCycleState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={ClipboardList}
      title={t('records.noCycle.title')}
      message={t('records.noCycle.message')}>
      <Button
        icon={Plus}
        label={t('cycles.startNew')}
        onPress={() => navigation.navigate('CycleEditor')}
      />
    </EmptyState>
  );
}
