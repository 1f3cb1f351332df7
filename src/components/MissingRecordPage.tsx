import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackPage } from './StackPage';
import { Button } from './ui/Button';
import { EmptyState } from './ui/EmptyState';

/** Replaces a screen whose record was deleted before it opened. */
export function MissingRecordPage({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StackPage title={title}>
      <EmptyState
        icon={FileX}
        title={t('common.editor.missingTitle')}
        message={t('common.editor.missingMessage')}>
        <Button variant="tinted" label={t('common.close')} onPress={() => navigation.goBack()} />
      </EmptyState>
    </StackPage>
  );
}
