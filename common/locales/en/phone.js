/** Words that the phone shows outside the app: in permission prompts and in its settings. */
export default {
  locationPurpose:
    'Tyari uses your location to set your pickup point. Drivers share theirs with riders and dispatch, only while on shift.',
  motionPurpose: 'Tyari does not use motion data, and will not ask for it.',
  channels: { 'ride-updates': 'Ride updates', 'driver-alerts': 'Alerts for drivers' },
};
