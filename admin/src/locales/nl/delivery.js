export default {
  push_failing: {
    title: 'Pushmeldingen komen niet aan',
    advice: 'Vraag chauffeurs de app open te houden en waarschuw de beheerder van de server.',
  },
  sms_failing: {
    title: 'Sms-berichten komen niet aan',
    advice: 'Niemand kan inloggen. Bel passagiers over hun auto en laat de sms-gateway nakijken.',
  },
  codes_capped: {
    advice: 'Nieuwe passagiers krijgen geen code, anderen misschien ook niet. Boek voor wie belt.',
  },
  sms_capped: {
    title: 'De daglimiet voor sms over ritten is bereikt',
    advice: 'Bel passagiers over hun auto. Inlogcodes worden nog wel verstuurd.',
  },
};
