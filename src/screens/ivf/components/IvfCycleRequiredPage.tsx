import { useNavigation } from '@react-navigation/native';
import Microscope from 'lucide-react-native/icons/microscope';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackPage } from '@components/StackPage';
import { Button } from '@components/ui/Button';
import { EmptyState } from '@components/ui/EmptyState';

export function IvfCycleRequiredPage({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StackPage title={title}>
      <EmptyState
        icon={Microscope}
        title={t('embryos.ivfOnly.title')}
        message={t('embryos.ivfOnly.message')}>
        <Button
          variant="tinted"
          label={t('cycles.editor.allCycles')}
          onPress={() => navigation.navigate('CycleList')}
        />
      </EmptyState>
    </StackPage>
  );
}
