import type { Reminder } from '@domain/reminders/listReminders';
import { formatTime } from './format';
import { i18n } from './i18n';

export function getReminderTitle({ kind, dose }: Reminder): string {
  return i18n.t(`reminders.titles.${kind}`, { time: formatTime(dose.time) });
}

export function getReminderBody({ kind, dose }: Reminder, showsMedicineNames: boolean): string {
  const instruction = i18n.t(`reminders.bodies.${kind}`);
  const medicine = `${dose.plan.name} ${dose.dose}`.trim();
  return showsMedicineNames ? `${medicine}\n${instruction}` : instruction;
}
