import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TextField } from '@components/form/TextField';
import { StackPage } from '@components/StackPage';
import { Button } from '@components/ui/Button';
import { codeInputStyle } from '@components/ui/Input';
import { Notice } from '@components/ui/Notice';
import { PageIntro } from '@components/ui/PageIntro';
import { parseInviteCode } from '@domain/inviteCode';
import { getErrorMessage } from '@i18n/getErrorMessage';
import { i18n } from '@i18n/i18n';

const codeFormSchema = z.object({
  code: z
    .string()
    .transform(parseInviteCode)
    .pipe(z.string({ error: () => i18n.t('partner.join.invalidCode') })),
});

interface InviteCodePageProps {
  initialCode: string;
  isLoading: boolean;
  /** Why the look-up of `initialCode` failed. */
  error: Error | null;
  onSubmit: (code: string) => void;
}

export function InviteCodePage({
  initialCode,
  isLoading,
  error,
  onSubmit,
}: InviteCodePageProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: initialCode },
  });
  const { isDirty } = formState;
  const submit = handleSubmit(({ code }) => onSubmit(code));

  return (
    <StackPage
      title={t('partner.join.title')}
      footer={
        <Button
          label={t('partner.join.continue')}
          isBusy={isLoading}
          onPress={() => void submit()}
        />
      }>
      <PageIntro
        icon={KeyRound}
        title={t('partner.join.enterTitle')}
        message={t('partner.join.enterMessage')}
      />
      <TextField
        control={control}
        name="code"
        label={t('partner.invite.code')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={initialCode === ''}
        style={codeInputStyle}
        onSubmitEditing={() => void submit()}
      />
      {error && !isDirty && <Notice tone="error" message={getErrorMessage(error)} />}
    </StackPage>
  );
}
