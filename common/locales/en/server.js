export default {
  sms: {
    code: '{{code}} is your Tyari code. It is valid for {{minutes}} minutes. Never share it.',
  },
  push: {
    rider: {
      driver_en_route: {
        title: 'Your driver is on the way',
        body: '{{driverName}} is coming in a {{model}}, {{plate}}.',
      },
      driver_arrived: {
        title: 'Your driver has arrived',
        body: 'Look for the {{model}} with plate {{plate}}.',
      },
      no_driver: {
        title: 'No drivers available',
        body: 'No car is coming, and you pay nothing. Tap to try again.',
      },
      ride_cancelled: {
        title: 'Your ride was cancelled',
        body: 'Tap to see why, or to book again.',
      },
    },
    driver: {
      ride_assigned: { title: 'New ride', body: 'Open Tyari and tap "On my way" to accept.' },
      ride_lost: { title: 'Ride withdrawn', body: 'This ride is no longer yours.' },
      ride_cancelled: { title: 'Ride cancelled', body: 'Your current ride has been cancelled.' },
    },
  },
  receipt: {
    title: 'Receipt',
    number: 'Receipt number',
    paidAt: 'Paid on',
    rider: 'Rider',
    driver: 'Driver',
    car: 'Car',
    distance: 'Distance',
    taxNumber: 'Tax number {{number}}',
    footer: 'Amounts are in US dollars. Times are those of Paramaribo.',
  },
};
