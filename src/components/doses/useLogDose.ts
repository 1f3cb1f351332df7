import { useTranslation } from 'react-i18next';
import { useConfirm } from '@context/ConfirmProvider';
import { useServices } from '@context/ServicesContext';
import { buildLogChange, isEarly } from '@domain/doses/doseLogs';
import { findDose, type Dose, type DoseState } from '@domain/doses/listDoses';
import { useUser } from '@hooks/queries/useAccount';
import { useRecordsGetter } from '@hooks/queries/useRecords';
import { useTrySaveChanges } from '@hooks/useTrySaveChanges';
import { getDoseDateTimeText, getDoseTitle } from '@i18n/medicineText';

/** `pending` undoes a log. `doneAt` defaults to now. */
type LogDose = (dose: Dose, state: DoseState, doneAt?: string) => Promise<void>;

export function useLogDose(): LogDose {
  const { t } = useTranslation();
  const { clock, haptics, locale } = useServices();
  const confirm = useConfirm();
  const getRecords = useRecordsGetter();
  const trySaveChanges = useTrySaveChanges();
  const user = useUser();

  /** Resolves with the dose as it is after the answer, which a sync may have changed or logged. */
  async function confirmEarlyLog(dose: Dose): Promise<Dose | undefined> {
    const time = getDoseDateTimeText(dose, { now: clock.getNow(), timeZone: locale.getTimeZone() });
    const isConfirmed = await confirm({
      title: t('medicines.dose.earlyTitle'),
      message: t('medicines.dose.earlyMessage', { dose: getDoseTitle(dose), time }),
      confirmLabel: t('medicines.dose.earlyConfirm'),
    });
    const records = {
      plans: getRecords('medicationPlan'),
      schedules: getRecords('medicationSchedule'),
      logs: getRecords('doseLog'),
    };
    const currentDose = findDose(records, dose.id);
    return isConfirmed && currentDose?.state === dose.state ? currentDose : undefined;
  }

  return async (dose, state, doneAt) => {
    const needsConfirmation = state !== 'pending' && isEarly(dose, clock.getNow());
    const loggedDose = needsConfirmation ? await confirmEarlyLog(dose) : dose;
    if (!loggedDose) {
      return;
    }
    const author = { doneBy: user.id, doneAt: doneAt ?? clock.getNow().toISOString() };
    if (!(await trySaveChanges([buildLogChange(loggedDose, state, author)]))) {
      return;
    }
    if (state === 'done') {
      haptics.triggerSuccess();
    } else {
      haptics.triggerSelection();
    }
  };
}
