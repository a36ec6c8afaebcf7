export default {
  title: 'Ops accounts',
  subtitle: 'The people who can sign in here.',
  you: 'You',
  since: 'Since',
  active: 'Active',
  reactivated: 'Account reactivated.',
  empty: {
    title: 'No more accounts',
    hint: 'Go back a page.',
  },
  add: {
    action: 'Add account',
    title: 'Add an ops account',
    description: 'They sign in here with a code sent to this number.',
    nameMissing: 'Enter a name.',
    convertRider: 'Make it an ops account',
    done: 'Account added.',
  },
  deactivate: {
    description: 'They are signed out at once. Their past changes stay in the log.',
    done: 'Account deactivated.',
  },
};
