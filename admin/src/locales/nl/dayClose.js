export default {
  title: 'Dagafsluiting',
  subtitle:
    'De kaartomzet van middernacht tot middernacht in Paramaribo, om met de terminals te vergelijken.',
  download: 'CSV downloaden',
  preset: {
    today: 'Vandaag',
    yesterday: 'Gisteren',
    lastWeek: 'Laatste 7 dagen',
  },
  net: 'Netto-omzet',
  netNote: 'afgerekend min terugbetaald',
  charged: 'Afgerekend',
  charges_one: '{{count, number}} kaartbetaling',
  charges_other: '{{count, number}} kaartbetalingen',
  refunds_one: '{{count, number}} terugbetaling',
  refunds_other: '{{count, number}} terugbetalingen',
  rides_one: '{{count, number}} rit',
  rides_other: '{{count, number}} ritten',
  alsoWaived: 'naast {{amount}} kwijtgescholden',
  unresolved_one:
    'Nog te behouden of terug te betalen: {{count}} betaling voor een geannuleerde rit.',
  unresolved_other:
    'Nog te behouden of terug te betalen: {{count}} betalingen voor geannuleerde ritten.',
  open_one: 'Nog niet meegeteld: {{count}} rit staat nog open.',
  open_other: 'Nog niet meegeteld: {{count}} ritten staan nog open.',
  takings: {
    title: 'Per chauffeur en auto',
    label: 'Omzet',
    payments: 'Betalingen',
    net: 'Netto',
    empty: {
      title: 'Geen omzet',
      hint: 'Op deze datums is niets afgerekend of terugbetaald.',
    },
  },
  entries: {
    title: 'Transacties',
    subtitle: 'Oudste eerst, zoals op de rol van een terminal.',
    time: 'Tijd',
    kind: 'Soort',
    reference: 'Autorisatiecode',
    amount: 'Bedrag',
    document: 'Document',
    filter: { all: 'Alle transacties' },
    empty: {
      title: 'Geen transacties',
      hint: 'Kies hierboven andere datums.',
    },
  },
};
