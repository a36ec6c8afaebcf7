export default {
  unsaved: 'Je wijzigingen zijn niet opgeslagen.',
  keepEditing: 'Verder bewerken',
  discard: 'Niet opslaan',
  unanswered: 'Er kwam geen antwoord, dus misschien is het niet gelukt. Probeer het opnieuw.',
  tooLong: 'Gebruik maximaal {{most}} tekens.',
  fileTooLarge: 'Kies een bestand van maximaal {{most}} MB.',
  date: {
    today: 'Vandaag',
    placeholder: 'dd-mm-jjjj',
    invalid: 'Vul een datum in met de dag eerst, zoals 31-01-2027.',
  },
  time: {
    placeholder: 'uu:mm',
    invalid: 'Vul een tijd in zoals 07:30 of 19:30.',
  },
  mobile: {
    label: 'Mobiel nummer',
    missing: 'Vul een mobiel nummer in.',
    convertRider:
      'Als je doorgaat, wordt dat account uitgelogd en kan het geen ritten meer boeken. Eerdere ritten en bonnen blijven bewaard.',
    useAnother: 'Ander nummer gebruiken',
  },
};
