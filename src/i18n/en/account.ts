export const account = {
  title: 'Account',
  signOut: {
    label: 'Sign out',
    title: 'Sign out of this phone?',
    message: 'Your records stay in the cloud. This phone’s copy is erased, and its reminders stop.',
    unsent_one:
      '{{count}} change exists only on this phone, and will be lost. Reminders on this phone stop too.',
    unsent_other:
      '{{count}} changes exist only on this phone, and will be lost. Reminders on this phone stop too.',
    anyway: 'Sign out anyway',
  },
  others: {
    label: 'Sign out other phones',
    title: 'Sign out your other phones?',
    message:
      'Your other phones stop syncing and return to sign-in. This phone stays signed in, and nobody else is signed out.',
    confirm: 'Sign them out',
    done: 'Your other phones are signed out',
  },
  deletion: {
    label: 'Delete account',
    title: 'Delete your account?',
    confirm: 'Delete my account',
    done: 'Your account was deleted',
    unlinkFirst: 'Unlink first',
    message: {
      solo: 'Your account and all of your records will be erased. This can’t be undone, so export your records first if you want a copy.',
      patient:
        '{{name}} will keep all the records, including your medical history. To erase everything, unlink first and then delete your account. This can’t be undone.',
      partner:
        'Your account will be erased, and {{name}} will keep all the records. This can’t be undone.',
    },
  },
} as const;
