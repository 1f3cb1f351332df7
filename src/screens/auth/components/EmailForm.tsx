import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@components/form/TextField';
import { Button } from '@components/ui/Button';
import { VStack } from '@components/ui/Stack';
import { useRequestSignInCode } from '@hooks/queries/useSession';
import { useLanguage } from '@hooks/useLanguage';
import { getErrorMessage } from '@i18n/getErrorMessage';
import { emailFormSchema } from '../authForms';

interface EmailFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const requestCode = useRequestSignInCode();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const submit = handleSubmit(({ email }) => {
    // The keyboard's Send key stays active, and a second request would invalidate the first code.
    if (requestCode.isPending) {
      return;
    }
    requestCode.mutate(
      { email, language },
      {
        onSuccess: () => onCodeSent(email),
        onError: (error) => setError('email', { message: getErrorMessage(error) }),
      },
    );
  });

  return (
    <VStack gap="md">
      <TextField
        control={control}
        name="email"
        label={t('auth.welcome.email')}
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => void submit()}
      />
      <Button
        label={t('auth.welcome.sendCode')}
        isBusy={requestCode.isPending}
        onPress={() => void submit()}
      />
    </VStack>
  );
}
