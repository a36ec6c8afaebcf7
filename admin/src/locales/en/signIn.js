export default {
  title: 'Sign in',
  subtitle: 'Sign in to run the fleet.',
  phoneHint: 'We send a code by SMS. Start with + for a number outside Suriname.',
  send: 'Send code',
  code: 'Code',
  codeIncomplete: 'Enter the {{digits}} digits from the SMS.',
  sent: 'Sent by SMS to {{phone}}.',
  notSent: {
    resend_too_soon:
      'No new code was sent: {{phone}} asked for one less than a minute ago. Enter that code if you have not used it, or wait to resend.',
    sms_failed:
      'The SMS to {{phone}} could not be sent. Resend the code. If the first one still arrives, it will work.',
  },
  changeNumber: 'Change number',
  resend: 'Resend code',
  resendIn: 'Resend in {{seconds}} s',
};
