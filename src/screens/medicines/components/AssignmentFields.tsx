import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CycleField } from '@components/form/CycleField';
import { RoleField } from '@components/form/RoleField';
import { SwitchField } from '@components/form/SwitchField';
import { Button } from '@components/ui/Button';
import { Notice } from '@components/ui/Notice';
import { RowGroup } from '@components/ui/RowGroup';
import { usePartner } from '@hooks/queries/useMembers';
import type { PlanForm } from '../planForm';
import { useReminderStatus } from '../useReminderStatus';

/** Whether a plan reminds, whom it is for, and the cycle that it belongs to. */
export function AssignmentFields({ form: { control } }: { form: PlanForm }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const partner = usePartner();
  const [cycleId, reminder, ownerRole] = useWatch({
    control,
    name: ['cycleId', 'reminder', 'ownerRole'],
  });
  const reminderStatus = useReminderStatus({ reminder, ownerRole });
  const needsCycle = cycleId === null;
  return (
    <>
      <RowGroup>
        <SwitchField control={control} name="reminder" label={t('medicines.editor.reminder')} />
      </RowGroup>
      {reminderStatus === 'offInSettings' && (
        <Notice
          tone="warning"
          message={t('medicines.editor.remindersOffInSettings')}
          onPress={() => navigation.navigate('Settings')}
        />
      )}
      {partner && (
        <RoleField control={control} name="ownerRole" label={t('medicines.editor.owner')} />
      )}
      <CycleField
        control={control}
        name="cycleId"
        hint={needsCycle ? t('medicines.editor.noActiveCycle') : undefined}
      />
      {needsCycle && (
        <Button
          variant="tinted"
          label={t('medicines.editor.startCycle')}
          onPress={() => navigation.navigate('CycleEditor')}
        />
      )}
    </>
  );
}
