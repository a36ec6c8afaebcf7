export default {
  push_failing: {
    title: 'Push notifications are failing',
    advice: 'Ask drivers to keep the app open, and tell whoever runs the server.',
  },
  sms_failing: {
    title: 'Texts are not getting through',
    advice: 'No one can sign in. Phone callers about their car, and have the SMS gateway checked.',
  },
  codes_capped: {
    advice: 'New riders get no code, and others may not. Book for those who phone.',
  },
  sms_capped: {
    title: 'The daily limit on ride texts is reached',
    advice: 'Phone callers about their car. Sign-in codes still go out.',
  },
};
