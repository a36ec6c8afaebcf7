export default {
  sms: {
    code: '{{code}} is your Tyari code. It is valid for {{minutes}} minutes. Never share it.',
    numberChange:
      '{{code}} moves a Tyari account to this number. It is valid for {{minutes}} minutes. Did you not ask for that? Then give it to no one.',
    driver_en_route:
      'Tyari: your {{colour}} {{model}}, {{plate}}, is on its way. Follow it: {{link}}',
    no_driver:
      'Tyari: sorry, no car was free for your ride. You pay nothing. Call us to try again.',
    car_replaced: 'Tyari: we are finding you another car. Your fare stays the same.',
    ride_cancelled: 'Tyari: your ride was cancelled. Call us if you still need a car.',
    receipt_ready: 'Tyari: thank you for riding. Your receipt is here for {{days}} days: {{link}}',
    driver_arrived: 'Tyari: your car has arrived. Look for the {{colour}} {{model}}, {{plate}}.',
    ride_message: 'Tyari: your driver says "{{message}}"',
    call_request: 'Tyari: your driver asks you to call them on {{phone}}.',
    reservation_confirmed: 'Tyari: your pickup on {{time}} is confirmed.',
    reservation_reminder: 'Tyari: a reminder that we pick you up on {{time}}.',
    reservation_in_doubt:
      'Tyari: sorry, we may not have a car for your pickup on {{time}}. We will confirm or cancel it as soon as we know.',
    reservation_failed:
      'Tyari: sorry, we cannot pick you up on {{time}}. Your reservation is cancelled, and you pay nothing.',
    reservation_cancelled:
      'Tyari: your reservation for {{time}} is cancelled. Call us if you have a question.',
    rider_alarm: 'Tyari ALARM from a rider, not taken in time: {{details}}',
    driver_alarm: 'Tyari ALARM from a driver, not taken in time: {{details}}',
  },
  push: {
    rider: {
      driver_en_route: {
        title: 'Your driver is on the way',
        body: '{{driverName}} is coming in a {{model}}, {{plate}}.',
      },
      driver_arrived: {
        title: 'Your driver has arrived',
        body: 'Look for the {{colour}} {{model}} with plate {{plate}}.',
      },
      receipt_ready: { title: 'Thank you for riding', body: 'Tap to see your receipt.' },
      car_replaced: {
        title: 'You are getting another car',
        body: 'Your fare stays the same. Tap to follow it.',
      },
      no_driver: {
        title: 'No drivers available',
        body: 'No car is coming, and you pay nothing. Tap to try again.',
      },
      ride_cancelled: {
        title: 'Your ride was cancelled',
        body: 'Tap to see why, or to book again.',
      },
      ride_message: { title: 'Message from your driver', body: '{{message}}' },
      call_request: { title: 'Please call your driver', body: 'Their number is {{phone}}.' },
      reservation_confirmed: {
        title: 'Your pickup is confirmed',
        body: 'We pick you up on {{time}}.',
      },
      reservation_reminder: {
        title: 'Your ride is coming up',
        body: 'We pick you up on {{time}}.',
      },
      reservation_in_doubt: {
        title: 'Your pickup is not certain',
        body: 'We may not have a car on {{time}}. We will confirm or cancel as soon as we know.',
      },
      reservation_failed: {
        title: 'Sorry, we cannot pick you up',
        body: 'Your reservation for {{time}} is cancelled, and you pay nothing.',
      },
      reservation_cancelled: {
        title: 'Reservation cancelled',
        body: 'No car is coming on {{time}}.',
      },
    },
    driver: {
      ride_assigned: { title: 'New ride', body: 'Open Tyari and tap "On my way" to accept.' },
      ride_lost: { title: 'Ride withdrawn', body: 'This ride is no longer yours.' },
      ride_cancelled: { title: 'Ride cancelled', body: 'Your current ride has been cancelled.' },
      ride_message: { title: 'Message from the rider', body: '{{message}}' },
      announcement: { title: 'From dispatch', body: '{{text}}' },
      car_battery_low: {
        title: 'Battery low',
        body: 'Plan a charge. Longer rides will go to other cars.',
      },
      car_battery: {
        title: 'Battery too low for rides',
        body: 'Charge the car, or correct the level in Tyari.',
      },
      car_paused_by_ops: {
        title: 'Paused by dispatch',
        body: 'No new rides until dispatch lifts the pause.',
      },
      car_out_of_service: {
        title: 'Car out of service',
        body: 'No new rides until dispatch puts it back in service.',
      },
      car_handover: {
        title: 'Time to hand the car over',
        body: 'No new rides: your hours are over, and a colleague is due.',
      },
      car_position: {
        title: 'Your position is unclear',
        body: 'No new rides until it is clear. Move to a street under open sky.',
      },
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
