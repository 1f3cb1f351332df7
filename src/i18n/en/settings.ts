export const settings = {
  title: 'Settings',
  version: 'Tomoni {{version}}',
  changeName: 'Change your name',
  subscription: 'Subscription',
  freeTier: 'Free plan',
  notifications: {
    title: 'Notifications',
    permission: 'Permission',
    granted: 'Allowed on this phone',
    denied: 'Blocked. Tap to open system settings.',
    undetermined: 'Not asked yet. Tap to allow.',
    notifyEnabled: 'Medicine reminders',
    notifyEnabledDetail: 'Notify me when a dose is due',
    showsMedicineNames: 'Show medicine names',
    showsMedicineNamesDetail: 'Others may see them on your lock screen',
  },
  display: {
    title: 'Display',
    language: 'Language',
    appearance: 'Appearance',
    options: {
      system: 'Same as this phone',
      en: 'English',
      ja: '日本語',
      light: 'Light',
      dark: 'Dark',
    },
  },
  data: {
    title: 'Your data',
    export: 'Export all records',
    exportDetail: 'One JSON file. Works offline.',
    crashReports: 'Send crash reports',
    crashReportsDetail: 'Never includes your records or your name',
  },
  privacy: {
    title: 'Privacy',
    heading: 'Your records are yours',
    server: {
      title: 'On our server',
      detail:
        'Your email address, name, settings, subscription status, records and a random ID for each signed-in phone. They travel encrypted, and no user but you and your linked partner can open the records.',
    },
    phone: {
      title: 'On this phone',
      detail:
        'A copy of the records, so that Tomoni works offline. It is left out of phone backups, and erased when you sign out on this phone.',
    },
    tracking: {
      title: 'No tracking',
      detail: 'Tomoni has no ads and no analytics.',
    },
    crashes: {
      title: 'Crash reports',
      detail:
        'Off until you turn them on. They go to Firebase Crashlytics with your phone’s model, its system version and a random installation ID, and never hold records, your name or your email.',
    },
    deletion: {
      title: 'Deleting your account',
      detail:
        'It erases your account from our server, and your records too unless a linked partner keeps them. Server backups hold a copy until they expire.',
    },
  },
} as const;
