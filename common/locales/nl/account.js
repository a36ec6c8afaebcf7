export default {
  title: 'Account',
  firstName: 'Voornaam',
  firstNameMissing: 'Vul je voornaam in.',
  editName: 'Naam wijzigen',
  number: {
    title: 'Nummer wijzigen',
    message: 'Je plekken en ritten verhuizen mee. Op andere telefoons word je uitgelogd.',
    label: 'Nieuw telefoonnummer',
    hint: 'Daar krijg je een code per sms. Begin buiten Suriname met + en de landcode.',
    another: 'Ander nummer gebruiken',
    replace: {
      title: 'Dat nummer heeft al een account',
      message:
        'Als je doorgaat, wordt dat andere account verwijderd, met de plekken en ritten. Het account dat je nu gebruikt, blijft.',
      confirm: 'Ander account verwijderen',
    },
  },
  language: {
    title: 'Taal',
    message: 'Ook voor sms-berichten, meldingen en bonnen.',
    phone: 'Zelfde als telefoon',
    en: 'English',
    nl: 'Nederlands',
  },
  privacy: 'Privacyverklaring',
  signOut: {
    action: 'Uitloggen',
    title: 'Uitloggen?',
    message: 'Je ritten blijven in je account. Om weer in te loggen heb je een nieuwe code nodig.',
  },
  deletion: {
    action: 'Account verwijderen',
    title: 'Je account verwijderen?',
    message:
      'Je wordt overal uitgelogd en je persoonsgegevens worden binnen {{days}} dagen gewist. Bonnen blijven bewaard zonder je naam of adressen. Dit kan niet ongedaan worden gemaakt.',
    word: 'VERWIJDER',
    prompt: 'Typ {{word}} om te bevestigen',
    confirm: 'Verwijder mijn account',
  },
};
