import Users from 'lucide-react-native/icons/users';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackPage } from '@components/StackPage';
import { Button } from '@components/ui/Button';
import { Notice } from '@components/ui/Notice';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { FormScrollView } from './FormScrollView';
import type { EditorState } from './useEditor';

interface EditorPageProps extends PropsWithChildren {
  editor: EditorState;
  title: string;
  subtitle?: string;
  saveLabel: string;
  isDeleted?: boolean;
}

export function EditorPage({
  editor,
  title,
  subtitle,
  saveLabel,
  isDeleted = false,
  children,
}: EditorPageProps): ReactNode {
  const { t } = useTranslation();
  const showsDeletion = isDeleted && !editor.isSaving;
  useAnnouncement(editor.hasPartnerChange && t('common.sync.partnerChanged'));
  const footer = (
    <>
      {showsDeletion && <Notice tone="error" message={t('common.editor.deleted')} />}
      {editor.hasPartnerChange && !showsDeletion && (
        <Notice tone="warning" icon={Users} message={t('common.sync.partnerChanged')} />
      )}
      <Button label={saveLabel} onPress={editor.submit} />
    </>
  );
  return (
    <StackPage title={title} subtitle={subtitle} footer={footer} isScrollable={false}>
      <FormScrollView submitCount={editor.submitCount}>{children}</FormScrollView>
    </StackPage>
  );
}
