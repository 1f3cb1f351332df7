import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@components/form/TextField';
import { Button } from '@components/ui/Button';
import { codeInputStyle } from '@components/ui/Input';
import { PageIntro } from '@components/ui/PageIntro';
import { Screen } from '@components/ui/Screen';
import { StackHeader } from '@components/ui/StackHeader';
import { TextButton } from '@components/ui/TextButton';
import { useShowToast } from '@context/ToastProvider';
import { useRequestSignInCode, useVerifySignInCode } from '@hooks/queries/useSession';
import { useLanguage } from '@hooks/useLanguage';
import { useShowError } from '@hooks/useShowError';
import { getErrorMessage } from '@i18n/getErrorMessage';
import type { AuthScreenProps } from '@navigation/types';
import { normalizeSignInCode, SIGN_IN_CODE_LENGTH, signInCodeFormSchema } from './authForms';

export function SignInCodeScreen({ route }: AuthScreenProps<'SignInCode'>): ReactNode {
  const { email } = route.params;
  const { t } = useTranslation();
  const language = useLanguage();
  const showToast = useShowToast();
  const showError = useShowError();
  const requestCode = useRequestSignInCode();
  const verifyCode = useVerifySignInCode();
  const { control, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(signInCodeFormSchema),
    defaultValues: { code: '' },
  });
  const submit = handleSubmit(({ code }) =>
    verifyCode.mutate(
      { email, code },
      { onError: (error) => setError('code', { message: getErrorMessage(error) }) },
    ),
  );

  function submitCompleteCode(text: string): void {
    if (normalizeSignInCode(text).length === SIGN_IN_CODE_LENGTH && !verifyCode.isPending) {
      void submit();
    }
  }

  function resendCode(): void {
    if (requestCode.isPending) {
      return;
    }
    reset();
    requestCode.mutate(
      { email, language },
      { onSuccess: () => showToast({ message: t('auth.code.resent') }), onError: showError },
    );
  }

  return (
    <Screen
      header={<StackHeader title={t('auth.code.signIn')} />}
      footer={
        <Button
          label={t('auth.code.signIn')}
          isBusy={verifyCode.isPending}
          onPress={() => void submit()}
        />
      }>
      <PageIntro
        icon={Mail}
        title={t('auth.code.title')}
        message={t('auth.code.message', { email })}
      />
      <TextField
        control={control}
        name="code"
        label={t('auth.code.label')}
        hint={t('auth.code.hint')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={codeInputStyle}
        onChangeText={submitCompleteCode}
      />
      <TextButton label={t('auth.code.resend')} onPress={resendCode} />
    </Screen>
  );
}
