export default {
  days: 'Days',
  absent: 'Absent {{days}}',
  from: 'First day',
  to: 'Last day',
  toHint: 'Leave empty for one day.',
  add: {
    action: 'Record absence',
    title: 'Absence of {{name}}',
    description: 'They are not expected for hours that start on these days, and raise no alert.',
    done: 'Absence recorded.',
  },
  remove: {
    action: 'Remove absence',
    title: 'Remove an absence of {{name}}',
    description: 'They are expected at their usual hours on these days.',
    done: 'Absence removed.',
  },
};
