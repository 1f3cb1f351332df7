import { zodResolver } from '@hookform/resolvers/zod';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChoiceField } from '@components/form/ChoiceField';
import { requiredChoiceSchema } from '@components/form/fieldSchemas';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { useCreateInvite } from '@hooks/queries/useInvites';
import { useShowError } from '@hooks/useShowError';

const inviteFormSchema = z.object({ inviterRole: requiredChoiceSchema(['patient', 'partner']) });

export function CreateInviteCard(): ReactNode {
  const { t } = useTranslation();
  const showError = useShowError();
  const createInvite = useCreateInvite();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(inviteFormSchema),
    defaultValues: { inviterRole: null },
  });
  const submit = handleSubmit((request) => createInvite.mutate(request, { onError: showError }));

  return (
    <Card isProminent>
      <ChoiceField
        control={control}
        name="inviterRole"
        label={t('partner.invite.whoAttends')}
        hint={t('partner.invite.whoAttendsHint')}
        layout="row"
        options={[
          { value: 'patient', label: t('partner.invite.me') },
          { value: 'partner', label: t('partner.invite.myPartner') },
        ]}
      />
      <Button
        icon={UserPlus}
        label={t('partner.invite.create')}
        isBusy={createInvite.isPending}
        onPress={() => void submit()}
      />
    </Card>
  );
}
