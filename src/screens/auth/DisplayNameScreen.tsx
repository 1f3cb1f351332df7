import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@components/form/TextField';
import { Button } from '@components/ui/Button';
import { PageIntro } from '@components/ui/PageIntro';
import { Screen } from '@components/ui/Screen';
import { useDisplayNameForm } from './useDisplayNameForm';

export function DisplayNameScreen(): ReactNode {
  const { t } = useTranslation();
  const { control, isSaving, submit } = useDisplayNameForm('');
  return (
    <Screen
      isCentered
      footer={<Button label={t('auth.name.continue')} isBusy={isSaving} onPress={submit} />}>
      <PageIntro title={t('auth.name.title')} message={t('auth.name.message')} />
      <TextField
        control={control}
        name="displayName"
        label={t('auth.name.label')}
        autoComplete="given-name"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
    </Screen>
  );
}
