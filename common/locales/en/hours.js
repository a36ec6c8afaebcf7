export default {
  title: 'Hours',
  explanation: 'Hours worked leave out breaks. If a time is wrong, ask a manager to correct it.',
  emptyTitle: 'No shifts yet',
  emptyMessage: 'Start one on the Shift tab. Each shift shows here with its hours.',
  older: 'Show older shifts',
  duration: '{{time}} h',
  worked: 'Worked',
  breaks: 'Breaks',
  driven: 'Driven',
  running: 'Running',
  corrected: 'Corrected',
  forgotten: 'Ended automatically',
  lost: {
    declined: 'Ride declined',
    unanswered: 'Ride missed: not accepted in time',
    silent: 'Ride missed: no signal',
  },
};
