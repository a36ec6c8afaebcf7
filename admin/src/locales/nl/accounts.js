export default {
  title: 'Beheeraccounts',
  subtitle: 'Wie hier kan inloggen.',
  you: 'Jij',
  since: 'Sinds',
  active: 'Actief',
  reactivated: 'Account opnieuw geactiveerd.',
  empty: {
    title: 'Geen andere accounts',
    hint: 'Ga een pagina terug.',
  },
  add: {
    action: 'Account toevoegen',
    title: 'Nieuw beheeraccount',
    description: 'Deze persoon logt hier in met een code die naar dit nummer gaat.',
    nameMissing: 'Vul een naam in.',
    convertRider: 'Omzetten naar beheeraccount',
    done: 'Account toegevoegd.',
  },
  deactivate: {
    description: 'Deze persoon wordt meteen uitgelogd. Eerdere wijzigingen blijven in het logboek.',
    done: 'Account gedeactiveerd.',
  },
};
