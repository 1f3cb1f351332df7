import { useTranslation } from 'react-i18next';
import { useConfirm } from '@context/ConfirmProvider';
import { useServices } from '@context/ServicesContext';
import { addDaysToDate } from '@domain/dates';
import { NIGHT_END_TIME } from '@domain/doses/doseAgenda';
import type { PlanState } from '@domain/doses/reviseSchedules';
import { toWallClock } from '@domain/doses/zonedTime';
import { formatDate, formatTime } from '@i18n/format';
import type { PlanFormOutput } from './planForm';
import { findPassedOneTimeDose } from './planPreview';

/**
 * Asks before saving a one-time dose that has just passed. "Tonight at 0:30", entered with today's
 * date, would otherwise get no reminder. The function resolves with whether to save.
 */
export function useConfirmPassedDose(
  state: PlanState,
): (output: PlanFormOutput) => Promise<boolean> {
  const { t } = useTranslation();
  const { clock } = useServices();
  const confirm = useConfirm();

  return async ({ isActive, pastDoses, schedule }) => {
    const dose = isActive && findPassedOneTimeDose(state, schedule, clock.getNow());
    if (!dose || pastDoses === 'done') {
      return true;
    }
    const { date, time } = toWallClock(dose.scheduledAt, state.plan.timeZone);
    const messageKey = time < NIGHT_END_TIME ? 'nightMessage' : 'message';
    return confirm({
      title: t('medicines.editor.passed.title'),
      message: t(`medicines.editor.passed.${messageKey}`, {
        time: formatTime(time),
        date: formatDate(date, 'weekday'),
        nextDate: formatDate(addDaysToDate(date, 1), 'weekday'),
      }),
      confirmLabel: t('medicines.editor.passed.confirm'),
      cancelLabel: t('medicines.editor.passed.cancel'),
      isDestructive: true,
    });
  };
}
