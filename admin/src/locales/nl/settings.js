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
    title: 'Ophaaltijden',
    subtitle:
      'De mediane wachttijd die de app beloofde, naast de werkelijke wachttijd, over de afgelopen week.',
    chart: 'Beloofde en werkelijke ophaaltijden per dag',
    empty: 'Deze week is nog niemand opgehaald.',
    tooFew: 'Er zijn nog te weinig ritten om een factor voor te stellen.',
    onTime: "Bij de laatste {{pickups, number}} ritten kwamen de auto's op de beloofde tijd.",
    later:
      "Bij de laatste {{pickups, number}} ritten kwamen de auto's later dan beloofd. Een factor van {{scale, number}} past het best.",
    sooner:
      "Bij de laatste {{pickups, number}} ritten kwamen de auto's eerder dan beloofd. Een factor van {{scale, number}} past het best.",
  },
  scale: {
    title: 'Rijtijdfactor',
    change: 'Factor wijzigen',
    description:
      'Elke rijtijd die passagiers zien, wordt hiermee vermenigvuldigd. Bij 1,2 wordt 5 minuten getoond als 6. Ritprijzen veranderen niet.',
    label: 'Factor',
    suggested: 'Bij recente ritten past {{scale, number}}.',
    range: 'Vul een getal in van {{least, number}} tot en met {{most, number}}.',
  },
};
