export default {
  name: 'Alarms',
  title: {
    alarm_rider: 'Alarm from a rider',
    alarm_driver: 'Silent alarm from a driver',
    safety_concern_driver: 'Driver cancelled over a safety concern',
  },
  advice: {
    rider: 'The driver has not been told.',
    driver: 'A call to the driver may be overheard.',
  },
  open: { alarm: 'Not taken yet', safety_concern: 'Not followed up yet' },
  takenBy: 'Taken by {{name}} at {{time}}',
  closedBy: 'Closed by {{name}} on {{time}}',
  position: {
    phone: 'Position at the time',
    car: 'The car at the time',
    pickup: 'The pickup',
    unknown: 'Not known',
  },
  take: 'Take alarm',
  showCar: 'Show car now',
  openLive: 'Take it on Live',
  close: {
    action: 'Close with a note',
    title: { alarm: 'Close this alarm', safety_concern: 'Close this safety concern' },
    note: 'What happened, and what was done',
    submit: 'Save and close',
    done: 'Closed',
  },
  sound: {
    blocked: 'Alarms are silent: the browser blocks sound. Click anywhere to turn it on.',
    test: 'Test sound',
  },
};
