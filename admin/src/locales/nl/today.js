export default {
  title: 'Vandaag',
  subtitle: 'De cijfers van {{day}}, in de tijd van Paramaribo.',
  day: 'Dag',
  backToToday: 'Terug naar vandaag',
  byHour: '{{title}} per uur',
  rides: {
    figure: 'Voltooide ritten',
    note: 'van {{booked, number}} geboekt, {{cancelled, number}} geannuleerd',
    subtitle: 'Per uur van boeking',
    empty: 'Geen ritten op deze dag.',
  },
  takings: {
    title: 'Kaartomzet',
    note_one: '{{count, number}} betaling',
    note_other: '{{count, number}} betalingen',
    subtitle: 'Per uur van betaling, min terugbetalingen',
    series: 'Omzet',
    empty: 'Geen kaartbetalingen op deze dag.',
  },
  wait: {
    title: 'Wachttijd',
    figure: 'Mediane wachttijd',
    note: 'van boeking tot aankomst',
    notePromised: '{{wait}} beloofd',
    subtitle: 'De mediaan, van boeking tot de auto er was',
    promised: 'Beloofd',
    actual: 'Werkelijk',
    empty: 'Niemand opgehaald op deze dag.',
  },
  lost: {
    title: 'Gemiste vraag',
    figure: 'Gemist: geen chauffeur',
    note: '{{amount}} aan ritten',
    subtitle:
      "Ritten zonder chauffeur, hoe vaak de passagier het ook probeerde. Zet in deze uren meer auto's in.",
    empty: 'Geen rit bleef zonder chauffeur.',
  },
};
