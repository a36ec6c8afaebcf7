export default {
  sms: {
    code: '{{code}} is je Tyari-code. Hij is {{minutes}} minuten geldig. Deel hem met niemand.',
    numberChange:
      '{{code}} verhuist een Tyari-account naar dit nummer. De code is {{minutes}} minuten geldig. Niet om gevraagd? Geef hem dan aan niemand.',
    driver_en_route:
      'Tyari: je {{model}} ({{colour}}), {{plate}}, is onderweg. Volg de auto: {{link}}',
    no_driver:
      'Tyari: er was helaas geen auto vrij voor je rit. Je betaalt niets. Bel ons om het opnieuw te proberen.',
    car_replaced: 'Tyari: we zoeken een andere auto voor je. Je ritprijs blijft gelijk.',
    ride_cancelled: 'Tyari: je rit is geannuleerd. Bel ons als je nog een auto nodig hebt.',
    receipt_ready: 'Tyari: bedankt voor je rit. Je bon staat hier {{days}} dagen klaar: {{link}}',
    driver_arrived: 'Tyari: je auto is er. Kijk uit naar de {{model}} ({{colour}}), {{plate}}.',
    ride_message: 'Tyari: je chauffeur zegt "{{message}}"',
    call_request: 'Tyari: je chauffeur vraagt je te bellen op {{phone}}.',
    reservation_confirmed: 'Tyari: je rit op {{time}} is bevestigd.',
    reservation_reminder: 'Tyari: ter herinnering, we halen je op {{time}} op.',
    reservation_in_doubt:
      'Tyari: sorry, misschien hebben we geen auto voor je rit op {{time}}. We bevestigen of annuleren zodra we het weten.',
    reservation_failed:
      'Tyari: sorry, we kunnen je op {{time}} niet ophalen. Je reservering is geannuleerd en je betaalt niets.',
    reservation_cancelled:
      'Tyari: je reservering voor {{time}} is geannuleerd. Bel ons als je een vraag hebt.',
    rider_alarm: 'Tyari ALARM van een passagier, niet op tijd opgepakt: {{details}}',
    driver_alarm: 'Tyari ALARM van een chauffeur, niet op tijd opgepakt: {{details}}',
  },
  push: {
    rider: {
      driver_en_route: {
        title: 'Je chauffeur is onderweg',
        body: '{{driverName}} komt eraan in een {{model}}, {{plate}}.',
      },
      driver_arrived: {
        title: 'Je chauffeur is er',
        body: 'Kijk uit naar de {{model}} ({{colour}}) met kenteken {{plate}}.',
      },
      receipt_ready: { title: 'Bedankt voor je rit', body: 'Tik om je bon te bekijken.' },
      car_replaced: {
        title: 'Je krijgt een andere auto',
        body: 'Je ritprijs blijft gelijk. Tik om de rit te volgen.',
      },
      no_driver: {
        title: 'Geen chauffeurs beschikbaar',
        body: 'Er komt geen auto en je betaalt niets. Tik om het opnieuw te proberen.',
      },
      ride_cancelled: {
        title: 'Je rit is geannuleerd',
        body: 'Tik om te zien waarom, of om opnieuw te boeken.',
      },
      ride_message: { title: 'Bericht van je chauffeur', body: '{{message}}' },
      call_request: { title: 'Bel je chauffeur even', body: 'Het nummer is {{phone}}.' },
      reservation_confirmed: { title: 'Je rit is bevestigd', body: 'We halen je op {{time}} op.' },
      reservation_reminder: { title: 'Je rit komt eraan', body: 'We halen je op {{time}} op.' },
      reservation_in_doubt: {
        title: 'Je rit is niet zeker',
        body: 'Misschien hebben we op {{time}} geen auto. We bevestigen of annuleren zodra we het weten.',
      },
      reservation_failed: {
        title: 'Sorry, we kunnen je niet ophalen',
        body: 'Je reservering voor {{time}} is geannuleerd en je betaalt niets.',
      },
      reservation_cancelled: {
        title: 'Reservering geannuleerd',
        body: 'Op {{time}} komt er geen auto.',
      },
    },
    driver: {
      ride_assigned: { title: 'Nieuwe rit', body: 'Open Tyari om de rit te accepteren.' },
      ride_lost: { title: 'Rit ingetrokken', body: 'Deze rit is niet meer voor jou.' },
      ride_cancelled: { title: 'Rit geannuleerd', body: 'Je huidige rit is geannuleerd.' },
      ride_message: { title: 'Bericht van de passagier', body: '{{message}}' },
      announcement: { title: 'Van de centrale', body: '{{text}}' },
      car_battery_low: {
        title: 'Accu bijna leeg',
        body: 'Plan een laadbeurt. Langere ritten gaan straks naar andere auto’s.',
      },
      car_battery: {
        title: 'Accu te leeg voor ritten',
        body: 'Laad de auto op, of pas de accustand in Tyari aan.',
      },
      car_paused_by_ops: {
        title: 'Gepauzeerd door de centrale',
        body: 'Geen nieuwe ritten tot de centrale de pauze opheft.',
      },
      car_out_of_service: {
        title: 'Auto buiten gebruik',
        body: 'Geen nieuwe ritten tot de centrale hem weer vrijgeeft.',
      },
      car_handover: {
        title: 'Tijd om de auto over te dragen',
        body: 'Geen nieuwe ritten: je werktijd is om en een collega neemt de auto over.',
      },
      car_position: {
        title: 'Je locatie is onduidelijk',
        body: 'Geen nieuwe ritten tot die duidelijk is. Ga naar een straat in de open lucht.',
      },
    },
  },
  receipt: {
    title: 'Bon',
    number: 'Bonnummer',
    paidAt: 'Betaald op',
    rider: 'Passagier',
    driver: 'Chauffeur',
    car: 'Auto',
    distance: 'Afstand',
    taxNumber: 'Fiscaal nummer {{number}}',
    footer: 'Bedragen zijn in Amerikaanse dollars. Tijden zijn die van Paramaribo.',
  },
};
