export default {
  languageName: 'English',
  callDispatch: 'Call dispatch',
  home: {
    title: 'Electric rides in Paramaribo, at a fixed fare',
    intro:
      'A private car for up to {{seats}} people, with one of our own drivers. You know the fare before you book.',
    call: 'For a question about a ride, or something left in the car.',
    fare: {
      title: 'The fare',
      hailingFee: 'Hailing fee',
      perKm: 'Per kilometre',
      minimum: 'Minimum fare',
      example:
        'A ride of {{exampleKm}} km costs {{exampleFare}}, whatever the traffic or the hour. Amounts are in US dollars.',
    },
    how: {
      title: 'How it works',
      steps: [
        'Sign in to the Tyari app with your mobile number.',
        'Say where you are going, see the fare and confirm.',
        'Follow your car on the map, and pay by card in the car.',
      ],
    },
    area: {
      title: 'Where we drive',
      rule: 'A ride starts and ends inside our service area: {{areas}}.',
      picture: 'The outline of the service area',
      includes: 'It includes {{names}}.',
      none: 'We are not taking rides at the moment. Please look again later.',
    },
  },
  deletion: {
    title: 'Delete your account',
    intro:
      'Delete your Tyari account here, without the app. All you need is the phone that gets your texts.',
    call: 'If you no longer have your number, or need help.',
    phone: {
      label: 'Phone number',
      hint: 'We will text you a code. For a number outside Suriname, start with + and the country code.',
      invalid: 'Enter your mobile number, such as 741 2345.',
      submit: 'Send code',
    },
    code: {
      label: '{{digits}}-digit code',
      hint: 'Enter the code from the SMS to {{phone}}. Deleting cannot be undone.',
      invalid: 'Enter the {{digits}} digits from the SMS.',
      submit: 'Delete my account',
      resend: 'Resend code',
      changeNumber: 'Change number',
    },
    deleted: {
      title: 'Your account is closed',
      text: 'You are signed out everywhere. Your personal data will be removed within {{erasedWithinDays}} days.',
    },
    noAccount: {
      title: 'There is nothing to delete',
      text: '{{phone}} has no Tyari account. If it had one that went unused for {{riderSessionDays}} days, that one is now closed, and its personal data will be removed within {{erasedWithinDays}} days.',
    },
    effects: {
      title: 'What deleting does',
      items: [
        'You are signed out on every phone at once. A ride in progress has to end first.',
        'Your name, number, places, routes, notes and feedback are removed within {{erasedWithinDays}} days, from backups too. So are a driver’s photo and staff details.',
        'Receipts stay in our books with their amount, distance and time, but without your name or places.',
        'With an open case, such as an unpaid fare, a complaint or a block, we hold your data for up to {{heldDays}} of those days. A block lasts that long too.',
        'If you sign in again, you get a new, empty account.',
      ],
    },
  },
  expiredReceipt: {
    title: 'This link has expired',
    intro:
      'A link to a receipt works for {{receiptLinkDays}} days. Sign in to the Tyari app with the same number to see all your receipts.',
    call: 'To ask for a copy of your receipt.',
  },
  privacy: {
    title: 'Privacy notice',
    intro:
      'What Tyari keeps about you, who sees it and for how long. We sell no data, show no advertising and never store your card number.',
    responsible: 'Responsible for your data: {{company}}.',
    kept: 'How long:',
    deleteWithoutApp: 'Delete your account without the app',
    call: 'To ask what we hold about you, to have it corrected, or to complain.',
    sections: [
      {
        title: 'What we keep',
        items: [
          {
            name: 'Your account',
            text: 'Your mobile number, first name, language and saved places, so that you can sign in and book. Also your earlier numbers, our staff’s notes about you, and a block with its reason.',
            kept: 'until you delete your account. After {{riderSessionDays}} days unused, it opens only with your first name, and it is deleted if someone else starts to use the number.',
          },
          {
            name: 'Your rides',
            text: 'The pickup, destination, route, times and fare, your note and preset messages to the driver, why a ride was cancelled, where you changed cars, your rating and feedback, and which driver and rider we no longer pair. We need them to drive you, to keep people safe and to handle complaints.',
            kept: 'until you delete your account. A fare that you asked for but did not book is gone within {{leftoverDays}} days.',
          },
          {
            name: 'Your reservations',
            text: 'The time, pickup, destination, route, fare and note of a ride that you book ahead. Our operations staff see them with your name and number.',
            kept: 'as part of the ride. A cancelled one is gone within {{leftoverDays}} days of its time. Deleting your account cancels them.',
          },
          {
            name: 'Booking by phone',
            text: 'When you or a reception phone for a car, we make an account with your name and the number that called. Without the app you get texts, and whoever has their links can follow the ride, or read its receipt for {{receiptLinkDays}} days.',
            kept: 'until you ask us to delete it. If no ride was booked or reserved, for up to {{leftoverDays}} days.',
          },
          {
            name: 'Payments and receipts',
            text: 'You pay on the card terminal in the car. We record the amount, the time and the short approval reference on the slip, and any refund with its reason. A receipt keeps your first name as it was that day.',
            kept: 'for our books, with no end date. After you delete your account they hold no name, number or places.',
          },
          {
            name: 'A rider’s location',
            text: 'If you allow it, the app uses your location while it is open, to suggest a pickup, nearby places and the wait for a car. You can book without it.',
            kept: 'only as the pickup of a ride or fare, as a place that you save, or with an alarm. Searches are not stored.',
          },
          {
            name: 'A driver’s location',
            text: 'During a shift the app sends your position, also in the background and with the phone locked, so that we can give you nearby rides and show riders their car. It stops when the shift ends.',
            kept: 'between rides only the latest position, until the shift ends. No track is kept between rides.',
          },
          {
            name: 'Where the car went on a ride',
            text: 'The car’s track from “On my way” until the ride is over, and where the driver tapped each step. We use it for safety and complaints. A large detour, a long stop, leaving the service area, or an arrival or end far from its pin alerts our staff. So does a car that drives from the pickup to the destination of a ride that was just cancelled; of that drive we keep only the alert. Only our operations staff can read a track, and each reading is logged.',
            kept: '{{trackDays}} days, or until the rider’s or the driver’s data is erased, if that is sooner. A part driven without signal stays on the driver’s phone until it is sent.',
          },
          {
            name: 'Driving times',
            text: 'The time of each drive adjusts averages by hour, distance and zone of 500 m or more, from which we estimate arrival times. They hold no name, car, address or list of rides.',
            kept: 'with no end date, since they are about no one.',
          },
          {
            name: 'A driver’s staff details',
            text: 'Your full name, photo, work number, car, hours, days of absence (with no reason), and vetting and training dates.',
            kept: 'until your account is deleted.',
          },
          {
            name: 'A driver’s shifts',
            text: 'Each shift’s car, start, end, breaks, charging, distance, rides and card total, and the rides that you declined or missed. Managers and bookkeepers use them for payroll and planning. You see them under Hours in the app.',
            kept: 'until your account is deleted. After that they count only in totals, without your name.',
          },
          {
            name: 'Alarms',
            text: 'When a rider presses Emergency, or a driver raises an alarm or a safety concern, our operations staff see who, when and where, and note what was done. If no one takes an alarm, our managers get the name, number and position by text.',
            kept: 'the position and the note until the rider’s or the driver’s account is deleted. The note on a rider’s alarm outlasts the driver’s account, without the driver’s name.',
          },
          {
            name: 'Signing in',
            text: 'For each code we note the number and the IP address that asked for it, to stop abuse. For each signed-in phone we keep a session and its address for notifications. A phone or browser on which our staff sign in gets a random key, so that strangers cannot lock them out.',
            kept: 'code requests for up to {{leftoverDays}} days. A session until you sign out, or leave it unused for {{riderSessionDays}} days ({{driverSessionDays}} for a driver). A staff key for {{knownDeviceDays}} days after its last sign-in.',
          },
          {
            name: 'On your phone',
            text: 'The app stores your profile, places and rides, so that it opens without a signal. These pages set no cookies.',
            kept: 'until you sign out.',
          },
        ],
      },
      {
        title: 'Who sees it',
        items: [
          {
            name: 'Your driver',
            text: 'Your first name, pickup, destination, note and fare. Not your number, rating or feedback.',
          },
          {
            name: 'A driver’s rider',
            text: 'The driver’s name, photo and car and, during the ride, their position and work number.',
          },
          {
            name: 'Anyone you share a trip with',
            text: 'Your first name, the route, the driver, the car and its position, until the ride ends or you stop sharing.',
          },
          {
            name: 'Our operations staff',
            text: 'Names, numbers, rides, payments and feedback, and where the cars on shift are.',
          },
        ],
      },
      {
        title: 'Other companies',
        items: [
          {
            name: 'Text messages',
            text: 'Our SMS provider and your phone company get your number and the text, to deliver it.',
            kept: 'as their own terms say.',
          },
          {
            name: 'The map: Mapbox (United States)',
            text: 'Mapbox’s software draws the map in the app. Streets, searches and routes come from our own server, and we switch Mapbox’s location reporting off. Mapbox still gets your IP address, the kind of phone and a random identifier, to count its users.',
            kept: 'as its policy at mapbox.com/legal/privacy says.',
          },
          {
            name: 'Crash reports: Sentry (United States)',
            text: 'When the app fails, Sentry gets the error, details of the phone and the app, and a random identifier of the installation. We leave out your name, number and location, and your IP address is not added to the report.',
            kept: 'up to 90 days.',
          },
          {
            name: 'Notifications: Expo, Apple and Google (United States)',
            text: 'A notification goes through Expo and then Apple or Google. They get its text, which can hold a driver’s name and plate, and they keep an address for your phone.',
            kept: 'Expo holds the text only while passing it on. We tell Apple and Google to drop one that is not delivered within {{pushMinutes}} minutes.',
          },
        ],
      },
      {
        title: 'Your choices',
        items: [
          {
            name: 'Changing your data',
            text: 'Change your name, number, language and saved places under Account in the app. Switch location or notifications off in your phone’s settings.',
          },
          {
            name: 'Deleting your account',
            text: 'Delete it under Account in the app, or with the button below. A rider’s personal data is erased within the hour. We hold it for up to {{heldDays}} days if there is an unpaid fare, an unresolved charge, an open alarm, a low rating that we have not followed up or a block, or if the account went unused for {{riderSessionDays}} days. A driver’s is held as long, and what riders and staff wrote about a driver stays, with the driver’s names and numbers blanked. Backups last {{backupDays}} days, so no copy of ours is left after {{erasedWithinDays}} days. A ride’s times, distance, fare and stars stay, without your name.',
          },
        ],
      },
    ],
  },
};
