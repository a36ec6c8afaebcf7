export default {
  title: 'Instellingen',
  subtitle: 'Wijzigingen gelden meteen in de app.',
  saved: 'Instellingen opgeslagen.',
  notSet: 'Niet ingesteld',
  dispatch: {
    title: 'Telefoon van de centrale',
    edit: 'Telefoon van de centrale bewerken',
    subtitle:
      'Chauffeurs bellen dit voor hulp, net als passagiers van wie de chauffeur geen werknummer heeft.',
    notSet: 'Niet ingesteld, dus niemand kan je vanuit de app bellen.',
    number: 'Nummer',
    numberHint: 'Een vast nummer kan ook.',
  },
  company: {
    title: 'Bedrijfsgegevens',
    edit: 'Bedrijfsgegevens bewerken',
    subtitle: 'Deze staan op elke bon.',
    name: 'Bedrijfsnaam',
    nameMissing: 'Vul de bedrijfsnaam in.',
    address: 'Adres',
    taxNumber: 'Fiscaal nummer',
  },
  pickups: {
    title: 'Aankomsttijden',
    subtitle:
      'De mediane tijd die de app beloofde, naast de werkelijke tijd, over de afgelopen week.',
    heading: 'Wachten op de auto',
    chart: 'Beloofde en werkelijke ophaaltijden per dag',
    empty: 'Deze week is nog niemand opgehaald.',
    tooFew: 'Er zijn nog te weinig ritten om van te leren. Tot dan bepaalt deze factor de tijden.',
    learned:
      'De tijden passen zich vanzelf aan, tot nu toe op basis van {{drives, number}} gemeten rijtijden. Wijzig de factor alleen om op iets vooruit te lopen, zoals wateroverlast.',
    onTime: "Bij de laatste {{pickups, number}} ritten kwamen de auto's op de beloofde tijd.",
    later:
      "Bij de laatste {{pickups, number}} ritten kwamen de auto's later dan beloofd. Een factor van {{scale, number}} past het best.",
    sooner:
      "Bij de laatste {{pickups, number}} ritten kwamen de auto's eerder dan beloofd. Een factor van {{scale, number}} past het best.",
  },
  trips: {
    heading: 'Rit',
    chart: 'Beloofde en werkelijke rittijden per dag',
    empty: 'Deze week zijn er nog geen ritten.',
  },
  scale: {
    title: 'Rijtijdfactor',
    change: 'Factor wijzigen',
    description:
      'Van 1 naar 1,2 maakt elke rijtijd meteen 20% langer. Na ongeveer 50 gemeten rijtijden gelden weer de echte tijden, dus terugzetten hoeft niet. Ritprijzen veranderen niet.',
    label: 'Factor',
    suggested: 'Bij recente ritten past {{scale, number}}.',
    range: 'Vul een getal in van {{least, number}} tot en met {{most, number}}.',
  },
};
