import type { Reminder } from '@domain/reminders/listReminders';
import { i18n } from './i18n';
import { getDoseTimeText, getDoseTitle } from './medicineText';

/** `timeZone` is the phone's. */
export function getReminderTitle({ kind, dose }: Reminder, timeZone: string): string {
  return i18n.t(`reminders.titles.${kind}`, { time: getDoseTimeText(dose, timeZone) });
}

export function getReminderBody({ kind, dose }: Reminder, showsMedicineNames: boolean): string {
  const instruction = i18n.t(`reminders.bodies.${kind}`);
  return showsMedicineNames ? `${getDoseTitle(dose)}\n${instruction}` : instruction;
}
