export default {
  title: 'Live',
  subtitle: "Alle auto's in dienst en alle wachtende passagiers, op dit moment.",
  map: 'Kaart van het wagenpark',
  counts: "Auto's per status",
  waiting: 'Wachtenden',
  carState: {
    free: 'Vrij',
    fetching: 'Naar klant',
    carrying: 'Bezet',
    paused: 'Gepauzeerd',
    silent: 'Geen signaal',
  },
  pause: {
    break: 'Met pauze',
    charging: 'Laadt op',
    unanswered: 'Reageert niet',
  },
  cars: {
    title: "Auto's",
    search: 'Auto zoeken',
    searchHint: 'Chauffeur of kenteken',
    empty: {
      title: "Geen auto's om te tonen",
      hint: 'Een auto staat hier zolang de chauffeur dienst heeft.',
    },
    more: 'Zoek om de andere {{others}} te vinden.',
  },
  car: {
    phone: 'Telefoon',
    battery: 'Accu',
    lastPosition: 'Laatste positie',
    onShiftSince: 'In dienst sinds',
  },
  alerts: {
    title: 'Aandacht nodig',
    empty: {
      title: 'Alles in orde',
      hint: "Auto's zonder signaal, trage ritten, kaartproblemen en lage beoordelingen verschijnen hier meteen.",
    },
  },
  alert: {
    silent_on_ride: 'Geen signaal van een auto met een rit',
    card_declined: 'Kaart geweigerd voor {{amount}}',
    stuck_ride: '{{status}}: duurt te lang',
    charged_after_cancel: '{{amount}} afgerekend voor een geannuleerde rit',
    silent_car: 'Auto zonder signaal krijgt geen ritten',
    off_road: 'Auto meldt een plek ver van de weg',
    low_battery: 'Accu op {{percent}}%',
    driver_missing: 'Verwacht om {{time}}, niet in dienst',
    low_rating_one: 'Beoordeeld met {{count}} ster',
    low_rating_other: 'Beoordeeld met {{count}} sterren',
  },
};
