import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@components/form/TextField';
import { Button } from '@components/ui/Button';
import { Sheet } from '@components/ui/Sheet';
import { useDisplayNameForm } from '@screens/auth/useDisplayNameForm';

interface DisplayNameSheetProps {
  displayName: string;
  onClose: () => void;
}

export function DisplayNameSheet({ displayName, onClose }: DisplayNameSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, isSaving, submit } = useDisplayNameForm(displayName, onClose);
  return (
    <Sheet
      isVisible
      title={t('settings.changeName')}
      footer={<Button label={t('common.save')} isBusy={isSaving} onPress={submit} />}
      onClose={onClose}>
      <TextField
        control={control}
        name="displayName"
        label={t('auth.name.label')}
        hint={t('auth.name.message')}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
