export default {
  name: 'Mededelingen',
  audience: { drivers: 'Chauffeurs', riders: 'Passagiers' },
  running: { drivers: 'Aan chauffeurs, tot {{time}}:', riders: 'Aan passagiers, tot {{time}}:' },
  form: {
    title: 'Mededeling sturen',
    description:
      'Chauffeurs in dienst krijgen een melding, en passagiers zien een balk in de app. Dit vervangt hun huidige mededeling.',
    audience: 'Aan',
    length: 'Tonen gedurende',
    en: 'In het Engels',
    nl: 'In het Nederlands',
    hint: 'Eén taal is genoeg. Iedereen leest dan die tekst.',
    missing: 'Schrijf de mededeling in het Engels, het Nederlands of beide.',
    submit: 'Versturen',
    done: 'Mededeling verstuurd',
  },
  end: {
    action: 'Beëindigen',
    title: 'Deze mededeling beëindigen?',
    description: 'De app toont haar meteen niet meer.',
    done: 'Mededeling beëindigd',
  },
};
