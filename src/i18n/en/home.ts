export const home = {
  greetings: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Hello, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  partner: 'Partner',
  settings: 'Settings',
  cycleDay: 'Cycle day',
  daysToStart: 'Days to go',
  gaugeLabel: '{{label}} {{value}}',
  cycleCosts: 'This cycle’s costs',
  cyclesDetail: 'Start new, switch or look back',
  closed: { title: 'At your own pace', message: 'No cycle is active. Your records are all here.' },
  empty: {
    title: 'Begin with this cycle',
    message: 'Choose your treatment step and the first day of the period. The rest can wait.',
  },
  invite: { title: 'Invite your partner', detail: 'Share one record between you' },
  join: {
    title: 'Join your partner',
    detail: 'Enter the code they sent you',
  },
  unlinked:
    'You’re no longer linked. The records stayed with the person who attends the clinic, so you start with an empty app.',
} as const;
