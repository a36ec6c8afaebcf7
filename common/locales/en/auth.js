export default {
  phone: {
    title: 'Welcome to Tyari',
    message: 'Electric rides in Paramaribo, at a fare you know before you book.',
    label: 'Phone number',
    hint: 'We will text you a code to sign in.',
    missing: 'Enter your phone number.',
    send: 'Send code',
    haveCode: 'I have a code',
    deleted: 'Your account is closed. Your personal data will be removed within {{days}} days.',
  },
  country: {
    title: 'Country code',
    change: 'Country code: {{name}}, +{{callingCode}}',
    search: 'Search country or code',
    noneTitle: 'No country found',
    noneMessage: 'Check the spelling, or type the code, such as 597.',
  },
  code: {
    title: 'Enter your code',
    message: {
      sent: 'We sent a code by SMS to {{phone}}.',
      tooSoon:
        'No new code was sent, as one went to {{phone}} less than a minute ago. Enter that one. If you have used it, ask for a new one below.',
      unknown: 'If a code has reached {{phone}} by SMS, enter it here.',
    },
    label: '{{digits}}-digit code',
    resendIn: 'Resend code in {{seconds}} s',
    resend: 'Resend code',
    resent: 'We sent you a new code.',
    changeNumber: 'Change number',
  },
  nameCheck: {
    title: 'Been here before?',
    message:
      'This number has not been used with Tyari for a long time. If the account is yours, enter the first name that you gave it.',
    isNew: "I'm new here",
    startOver: 'Ask for a new code',
    afresh: {
      title: 'Start a new account?',
      message: 'The old account on this number is deleted, with its places and rides.',
      confirm: 'Start a new account',
    },
  },
  profile: {
    title: 'What is your name?',
    message: 'Your driver sees only your first name, to greet you at the pickup.',
    continue: 'Continue',
  },
  ops: {
    title: 'Operations account',
    message: 'This app is for riders and drivers. Operations work in the web admin.',
    open: 'Open the admin',
  },
  unreadable: {
    title: 'One moment',
    message:
      'Your phone did not let us read your sign-in. Make sure it is unlocked, and try again.',
    signIn: 'Sign in with a new code',
  },
};
