import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackPage } from '@components/StackPage';
import { Button } from '@components/ui/Button';
import { EmptyState } from '@components/ui/EmptyState';

/** Replaces the plan editor until there is a cycle for the plan to belong to. */
export function NoCyclePage(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StackPage title={t('medicines.editor.newTitle')}>
      <EmptyState
        title={t('medicines.editor.noCycleTitle')}
        message={t('medicines.editor.noCycleMessage')}>
        <Button
          icon={Plus}
          label={t('medicines.editor.startCycle')}
          onPress={() => navigation.navigate('CycleEditor')}
        />
      </EmptyState>
    </StackPage>
  );
}
