import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@components/form/TextField';
import { Button } from '@components/ui/Button';
import { PageIntro } from '@components/ui/PageIntro';
import { Screen } from '@components/ui/Screen';
import { useUpdateAccount } from '@hooks/queries/useAccount';
import { getErrorMessage } from '@i18n/getErrorMessage';
import { displayNameFormSchema } from './authForms';

export function DisplayNameScreen(): ReactNode {
  const { t } = useTranslation();
  const updateAccount = useUpdateAccount();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(displayNameFormSchema),
    defaultValues: { displayName: '' },
  });
  const submit = handleSubmit((fields) =>
    updateAccount.mutate(fields, {
      onError: (error) => setError('displayName', { message: getErrorMessage(error) }),
    }),
  );

  return (
    <Screen
      isCentered
      footer={
        <Button
          label={t('auth.name.continue')}
          isBusy={updateAccount.isPending}
          onPress={() => void submit()}
        />
      }>
      <PageIntro title={t('auth.name.title')} message={t('auth.name.message')} />
      <TextField
        control={control}
        name="displayName"
        label={t('auth.name.label')}
        autoComplete="given-name"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => void submit()}
      />
    </Screen>
  );
}
