export const partner = {
  title: 'Partner',
  linked: 'Linked',
  notLinked: 'Not linked yet',
  you: 'You',
  intro: {
    title: 'Share this with your partner',
    message: 'You’ll both see and edit the same records, calendar and costs.',
  },
  linkedWith: 'You’re linked with {{name}}',
  linkedMessage: 'Whatever one of you records, the other sees at once.',
  roleDetails: {
    patient: 'Attends the clinic',
    partner: 'Supporting partner',
  },
  haveCode: 'I have a code',
  haveCodeDetail: 'Join your partner’s record',
  invite: {
    whoAttends: 'Who attends the clinic?',
    whoAttendsHint: 'If you ever unlink, the records stay with that person.',
    me: 'I do',
    myPartner: 'My partner',
    create: 'Create invite',
    code: 'Invite code',
    expiry: 'Works once · Expires {{date}} at {{time}}',
    copy: 'Copy',
    copied: 'Code copied',
    send: 'Send link',
    message: 'Join me on Tomoni: {{url}}\nInvite code: {{code}}',
    cancel: 'Cancel this invite',
    cancelDetail: 'The code stops working',
  },
  join: {
    title: 'Join your partner',
    enterTitle: 'Enter your invite code',
    enterMessage: 'Type the 8 characters, or paste the link that your partner sent.',
    invalidCode: 'An invite code has 8 letters and digits.',
    continue: 'Continue',
    invitedBy: '{{name}} invited you',
    attendee: {
      patient: 'You attend the clinic',
      partner: '{{name}} attends the clinic',
    },
    attendeeDetail: {
      patient: 'If you ever unlink, the records stay with you.',
      partner: 'If you ever unlink, all records stay with {{name}}, and you start empty.',
    },
    equalRights: 'You can both edit everything',
    equalRightsDetail: 'Your sign-in and settings stay your own.',
    soloData: 'You already have records',
    bring: 'Bring my records',
    bringDetail:
      'They join the shared record. If you both have an active cycle, {{name}}’s stays active.',
    discard: 'Discard my records',
    discardDetail: 'Start from what {{name}} has recorded.',
    discardTitle: 'Discard your records?',
    discardMessage:
      'Everything that you recorded before joining will be erased. This can’t be undone.',
    discardConfirm: 'Discard and join',
    confirm: 'Join {{name}}',
  },
  handOver: {
    label: 'Change who attends the clinic',
    detail: 'Hand the role to {{name}}',
    title: 'Change who attends the clinic?',
    message:
      'Medicines, reminders and costs that are now yours become {{name}}’s, and theirs become yours. Their reminders change only when their app next opens, so tell them. If you unlink later, the records stay with {{name}}. Only they can change this back.',
    confirm: 'Hand over',
  },
  unlink: {
    label: 'Unlink',
    detail: { patient: 'The records stay with you', partner: 'The records stay with {{name}}' },
    pending: 'Unlinking…',
    done: 'You’re no longer linked with {{name}}',
    title: 'Unlink from your partner?',
    message: {
      patient:
        'You keep all the records. {{name}} loses access to them and starts with an empty app.',
      partner:
        '{{name}} keeps all the records, including those that you entered. You start with an empty app.',
    },
  },
} as const;
