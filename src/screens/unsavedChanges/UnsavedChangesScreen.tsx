import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { StackPage } from '@components/StackPage';
import { Button } from '@components/ui/Button';
import { EmptyState } from '@components/ui/EmptyState';
import { screenStyles } from '@components/ui/Screen';
import { useRejectedMutations } from '@hooks/queries/useRejectedMutations';
import type { MainScreenProps } from '@navigation/types';
import { UnsavedChangeCard } from './components/UnsavedChangeCard';

export function UnsavedChangesScreen({ navigation }: MainScreenProps<'UnsavedChanges'>): ReactNode {
  const { t } = useTranslation();
  const mutations = useRejectedMutations();
  return (
    <StackPage
      title={t('unsavedChanges.title')}
      subtitle={t('unsavedChanges.subtitle')}
      isScrollable={false}>
      <FlatList
        data={mutations}
        contentContainerStyle={screenStyles.content}
        renderItem={({ item }) => <UnsavedChangeCard mutation={item} />}
        ListEmptyComponent={
          <EmptyState
            icon={CloudCheck}
            title={t('unsavedChanges.emptyTitle')}
            message={t('unsavedChanges.emptyMessage')}>
            <Button variant="tinted" label={t('common.done')} onPress={() => navigation.goBack()} />
          </EmptyState>
        }
      />
    </StackPage>
  );
}
