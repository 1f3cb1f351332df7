import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLogDose } from '@components/doses/useLogDose';
import { Button } from '@components/ui/Button';
import { TextButton } from '@components/ui/TextButton';
import { isOverdue } from '@domain/doses/doseAgenda';
import type { Dose } from '@domain/doses/listDoses';
import { useNow } from '@hooks/useNow';
import { formatTime } from '@i18n/format';

export function DoseActions({ dose }: { dose: Dose }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const logDose = useLogDose();

  if (dose.state !== 'pending') {
    return (
      <Button
        variant="neutral"
        label={t('medicines.dose.undoThis')}
        onPress={() => void logDose(dose, 'pending')}
      />
    );
  }
  return (
    <>
      <Button
        icon={Check}
        label={t('medicines.dose.markDone')}
        onPress={() => void logDose(dose, 'done')}
      />
      {isOverdue(dose, now) && (
        <Button
          variant="tinted"
          label={t('medicines.dose.markDoneOnTime', { time: formatTime(dose.time) })}
          onPress={() => void logDose(dose, 'done', dose.scheduledAt)}
        />
      )}
      <TextButton
        label={t('medicines.dose.skipThis')}
        onPress={() => void logDose(dose, 'skipped')}
      />
    </>
  );
}
