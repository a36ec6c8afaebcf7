export default {
  title: 'Ritten',
  subtitle: 'Nieuwste eerst. Open een rit voor de route, de tijdlijn en de betaling.',
  searchHint: 'Telefoon, bon, kenteken, naam of plaats',
  searchedDays:
    'Gezocht van {{from}} tot en met {{to}}. Kies datums om in een andere periode te zoeken. Een volledig telefoonnummer, bonnummer of kenteken wordt op elke datum gevonden.',
  anyStatus: 'Elke status',
  open: 'Lopend',
  booked: 'Geboekt',
  trip: 'Rit',
  from: 'vanaf {{place}}',
  empty: {
    title: 'Nog geen ritten',
    hint: 'Een rit staat hier zodra een passagier hem bevestigt.',
  },
  status: {
    requested: 'Zoekt chauffeur',
    assigned: 'Toegewezen',
    en_route: 'Onderweg',
    arrived: 'Bij ophaalpunt',
    in_progress: 'Rit bezig',
    awaiting_payment: 'Wacht op betaling',
    completed: 'Voltooid',
    cancelled: 'Geannuleerd',
    no_driver: 'Geen chauffeur',
  },
};
