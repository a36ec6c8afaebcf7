export default {
  title: 'Staff notes',
  subtitle: 'Riders and drivers never see these.',
  label: 'Note',
  missing: 'Write a note.',
  aboutFeedback: 'on the feedback',
  add: {
    action: 'Add note',
    title: 'Add a note',
    done: 'Note added.',
  },
};
