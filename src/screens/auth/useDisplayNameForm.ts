import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { useUpdateAccount } from '@hooks/queries/useAccount';
import { getErrorMessage } from '@i18n/getErrorMessage';
import { displayNameFormSchema } from './authForms';

interface DisplayNameForm {
  control: Control<{ displayName: string }>;
  isSaving: boolean;
  submit: () => void;
}

export function useDisplayNameForm(displayName: string, onSaved?: () => void): DisplayNameForm {
  const updateAccount = useUpdateAccount();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(displayNameFormSchema),
    defaultValues: { displayName },
  });
  const submit = handleSubmit((fields) =>
    updateAccount.mutate(fields, {
      onSuccess: onSaved,
      onError: (error) => setError('displayName', { message: getErrorMessage(error) }),
    }),
  );
  return { control, isSaving: updateAccount.isPending, submit: () => void submit() };
}
