export default {
  action: 'Boeken voor een beller',
  description: 'Enter gaat naar het volgende veld en bevestigt aan het eind de rit.',
  phone: 'Telefoonnummer',
  phoneMissing: 'Vul het nummer van de beller in.',
  caller: {
    unknown: 'Een mobiel of vast nummer.',
    lookingUp: 'Nummer opzoeken…',
    new: 'Nieuwe beller. Krijgt sms-berichten over de rit.',
    known: 'Heeft eerder gebeld. Krijgt sms-berichten over de rit.',
    app: 'Heeft de app, dus de rit verschijnt daar.',
    landline: 'Een vast nummer krijgt geen sms. Boek per gast één auto.',
  },
  dormant: {
    question:
      'Op dit nummer staat een account dat lang niet is gebruikt, en deze naam opent het niet. Heeft de beller eerder met ons gereden, laat de naam dan spellen. Boek je voor een nieuwe passagier, dan wordt dat account gesloten.',
    newCaller: 'Dit is een nieuwe passagier',
  },
  guest: 'Naam van de gast',
  nameMissing: 'Vul de naam in waar de chauffeur naar moet vragen.',
  language: 'Taal van de sms-berichten',
  openRide: '{{name}} heeft al een rit: {{status}}.',
  onRide:
    '{{name}} heeft al een rit. Boek op een vast nummer een volgende auto onder een andere naam.',
  place: {
    hint: 'Zoek, plak een locatie of klik op de kaart',
    guess: 'Een gok',
    rough: 'Plek niet precies',
    check:
      'Deze plek is niet precies. Vraag het de beller, en klik op de kaart om hem te verbeteren.',
    missing: 'Kies een plek uit de lijst, of klik op de kaart.',
    none: 'Niets gevonden. Probeer een andere spelling, of klik op de kaart.',
  },
  map: 'Kaart van de rit',
  mapSets: { pickup: 'Een klik kiest het ophaalpunt', dropoff: 'Een klik kiest de bestemming' },
  note: 'Notitie voor de chauffeur (optioneel)',
  fare: {
    empty: 'De vaste prijs verschijnt hier zodra de beller en beide plekken zijn ingevuld.',
    loading: 'Prijs berekenen…',
    fixed: 'Vaste prijs, {{distance}}',
    pickup: 'Ophalen',
    minutes: 'Over ongeveer {{minutes}} min',
    noCar: 'Nu geen auto vrij',
  },
  confirm: 'Rit bevestigen',
  done: 'Rit geboekt voor {{name}}',
};
