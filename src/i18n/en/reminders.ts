export const reminders = {
  channelName: 'Medicine reminders',
  banner: {
    undetermined: 'Allow notifications to get reminders when Tomoni is closed.',
    denied: 'Notifications are off, so reminders show only in the app. Open settings.',
    inexact: 'Reminders may arrive late. Allow “Alarms & reminders” in settings.',
    failed:
      'Couldn’t set your reminders on this phone. We’ll keep trying; set an alarm to be safe.',
  },
  titles: {
    ahead: 'Medicine coming up at {{time}}',
    due: 'Time for your {{time}} medicine',
    late: 'Did you take your {{time}} medicine?',
  },
  bodies: {
    ahead: 'The exact time matters for this one.',
    due: 'Open Tomoni to see the dose and check it off.',
    late: 'Open Tomoni to see whether it’s checked off.',
  },
  refill: {
    title: 'Open Tomoni to keep your reminders going',
    body: 'Check your next medicine. This is the last reminder until you open the app.',
  },
} as const;
