export default {
  phone: {
    title: 'Welkom bij Tyari',
    message: 'Elektrische ritten in Paramaribo, voor een prijs die je vooraf weet.',
    label: 'Telefoonnummer',
    hint: 'Je krijgt een inlogcode per sms.',
    missing: 'Vul je telefoonnummer in.',
    send: 'Code versturen',
    haveCode: 'Ik heb een code',
    deleted: 'Je account is gesloten. Je persoonsgegevens worden binnen {{days}} dagen gewist.',
  },
  country: {
    title: 'Landcode',
    change: 'Landcode: {{name}}, +{{callingCode}}',
    search: 'Zoek land of code',
    noneTitle: 'Geen land gevonden',
    noneMessage: 'Controleer de spelling of typ de code, bijvoorbeeld 597.',
  },
  code: {
    title: 'Vul je code in',
    message: {
      sent: 'We hebben een sms gestuurd naar {{phone}}.',
      tooSoon:
        'Er is geen nieuwe code gestuurd, want er ging er nog geen minuut geleden een naar {{phone}}. Vul die in. Al gebruikt? Vraag dan hieronder een nieuwe aan.',
      unknown: 'Heb je op {{phone}} een code per sms gekregen? Vul die hier in.',
    },
    label: 'Code van {{digits}} cijfers',
    resendIn: 'Nieuwe code over {{seconds}} s',
    resend: 'Nieuwe code sturen',
    resent: 'We hebben een nieuwe code gestuurd.',
    changeNumber: 'Nummer wijzigen',
  },
  nameCheck: {
    title: 'Al eens met ons gereden?',
    message:
      'Dit nummer is lang niet gebruikt bij Tyari. Is het account van jou? Vul dan de voornaam in die je toen opgaf.',
    isNew: 'Ik ben hier nieuw',
    startOver: 'Nieuwe code aanvragen',
    afresh: {
      title: 'Een nieuw account beginnen?',
      message: 'Het oude account op dit nummer wordt verwijderd, met de plekken en ritten.',
      confirm: 'Nieuw account beginnen',
    },
  },
  profile: {
    title: 'Hoe heet je?',
    message: 'Je chauffeur ziet alleen je voornaam, om je bij het ophalen te begroeten.',
    continue: 'Doorgaan',
  },
  ops: {
    title: 'Beheeraccount',
    message: 'Deze app is voor passagiers en chauffeurs. De centrale werkt in het webbeheer.',
    open: 'Beheer openen',
  },
  unreadable: {
    title: 'Een ogenblik',
    message:
      'We konden je inloggegevens niet lezen. Ontgrendel je telefoon en probeer het opnieuw.',
    signIn: 'Inloggen met een nieuwe code',
  },
};
