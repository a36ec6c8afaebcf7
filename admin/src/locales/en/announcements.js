export default {
  name: 'Notices',
  audience: { drivers: 'Drivers', riders: 'Riders' },
  running: { drivers: 'To drivers, until {{time}}:', riders: 'To riders, until {{time}}:' },
  form: {
    title: 'Send a notice',
    description:
      'Drivers on shift get a push, and riders see a banner in the app. It replaces their current notice.',
    audience: 'To',
    length: 'Show for',
    en: 'In English',
    nl: 'In Dutch',
    hint: 'One language is enough. Everyone then reads that one.',
    missing: 'Write the notice in English, in Dutch or in both.',
    submit: 'Send',
    done: 'Notice sent',
  },
  end: {
    action: 'End notice',
    title: 'End this notice?',
    description: 'The app stops showing it at once.',
    done: 'Notice ended',
  },
};
