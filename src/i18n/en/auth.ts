export const auth = {
  welcome: {
    tagline: 'One treatment record for the two of you.',
    email: 'Email',
    invalidEmail: 'Enter an email address, like you@example.com.',
    sendCode: 'Send me a sign-in code',
    privacy: 'Your records are never given to third parties.',
    sessionExpired: 'You’ve been signed out. Sign in again to send any changes kept on this phone.',
  },
  features: {
    results: {
      title: 'Every result in one place',
      detail: 'Scans, hormones, embryos and tests',
    },
    doses: {
      title: 'Every dose on time',
      detail: 'Reminders you can both check off',
    },
    costs: {
      title: 'Costs ready for tax time',
      detail: 'Subsidies, benefits and the real total',
    },
  },
  code: {
    signIn: 'Sign in',
    title: 'Check your email',
    message: 'We sent a 6-digit code to {{email}}. It works for 10 minutes.',
    label: 'Sign-in code',
    hint: 'No email? Check your spam folder.',
    incomplete: 'Enter the 6 digits from the email.',
    resend: 'Send a new code',
    resent: 'A new code is on its way',
  },
  name: {
    title: 'What should we call you?',
    message: 'Your partner sees this name beside what you record. A nickname is fine.',
    label: 'Your name',
    continue: 'Continue',
  },
} as const;
