export default {
  actions: 'Acties',
  actionsFor: 'Acties voor {{name}}',
  rideOf: 'Rit van',
  pagesOf: "Pagina's van {{list}}",
  previous: 'Vorige',
  next: 'Volgende',
  noMatch: {
    title: 'Niets gevonden',
    hint: 'Wijzig of wis de filters om meer te zien.',
  },
  filter: {
    search: 'Zoeken',
    clear: 'Filters wissen',
    from: 'Van',
    to: 'Tot en met',
    allDrivers: 'Alle chauffeurs',
  },
};
