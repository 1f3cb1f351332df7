import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '@components/form/DateTimeField';
import { dateSchema } from '@components/form/fieldSchemas';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { TextButton } from '@components/ui/TextButton';
import { useServices } from '@context/ServicesContext';
import type { Dose } from '@domain/doses/listDoses';
import { toInstant, toWallClock } from '@domain/doses/zonedTime';
import { useTrySaveChanges } from '@hooks/useTrySaveChanges';
import { getZoneName } from '@i18n/medicineText';

interface DoneTimeFormProps {
  dose: Dose;
  onClose: () => void;
}

/** Corrects when a dose was taken, in its plan's zone. Who logged it stays as it is. */
export function DoneTimeForm({ dose, onClose }: DoneTimeFormProps): ReactNode {
  const { t } = useTranslation();
  const { clock, locale } = useServices();
  const trySaveChanges = useTrySaveChanges();
  const { id, plan } = dose;
  const { control, handleSubmit, setError } = useForm({
    defaultValues: toWallClock(dose.doneAt ?? dose.scheduledAt, plan.timeZone),
  });

  const zoneHint =
    plan.timeZone === locale.getTimeZone()
      ? undefined
      : t('medicines.editor.zoneHint', { zone: getZoneName(plan.timeZone) });

  const saveTime = handleSubmit(async ({ date, time }) => {
    const doneAt = toInstant(date, time, plan.timeZone);
    if (!dateSchema.safeParse(date).success) {
      setError('date', { message: t('validation.dateOutOfRange') });
    } else if (new Date(doneAt) > clock.getNow()) {
      setError('time', { message: t('medicines.dose.futureTime') });
    } else if (
      await trySaveChanges([{ operation: 'update', recordType: 'doseLog', id, fields: { doneAt } }])
    ) {
      onClose();
    }
  });

  return (
    <Card>
      <DateTimeField
        control={control}
        name="date"
        mode="date"
        label={t('medicines.dose.doneDate')}
      />
      <DateTimeField
        control={control}
        name="time"
        mode="time"
        label={t('medicines.dose.doneTime')}
        hint={zoneHint}
      />
      <Button label={t('common.save')} onPress={() => void saveTime()} />
      <TextButton label={t('common.cancel')} onPress={onClose} />
    </Card>
  );
}
