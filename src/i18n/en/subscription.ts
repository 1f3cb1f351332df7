export const subscription = {
  title: 'Subscription',
  productName: 'Tomoni Plus',
  tagline: 'Remember every dose together.',
  status: {
    free: 'You’re on the free plan',
    active: 'Active',
    activeUntil: 'Active until {{date}}',
    ended: 'Ended on {{date}}',
  },
  paidTitle: 'With Plus',
  paidCaption: 'One plan covers you both',
  freeTitle: 'Always free',
  features: {
    partnerReminder: {
      title: 'Reminders for your partner',
      detail: 'When a dose is due, the other one of you hears about it too.',
    },
    followUp: {
      title: 'A follow-up after 30 minutes',
      detail: 'Sent once, if the dose still isn’t checked off.',
    },
    ownReminders: {
      title: 'Your own reminders',
      detail: 'On your phone, even without signal.',
    },
    calendar: {
      title: 'A shared calendar',
      detail: 'You both see and check off every dose.',
    },
    records: {
      title: 'All your records',
      detail: 'Visits, embryos, costs and exports.',
    },
  },
  deliveryLimit:
    'Partner reminders arrive only while Tomoni is open on their phone. Your own reminders arrive when it’s closed too.',
  unlinked: 'Plus needs a linked partner. Invite yours.',
  purchase: 'Get Plus',
  restore: 'Restore purchase',
  results: {
    notFound: 'We found no active purchase to restore.',
    pending: 'Your purchase is waiting for approval. Plus turns on once it goes through.',
    unavailable: 'Purchases aren’t available in this version. You haven’t been charged.',
  },
} as const;
