export default {
  another: 'Andere auto sturen',
  choose: 'Auto kiezen',
  beforePickup:
    '{{name}} raakt deze rit kwijt en krijgt hem niet terug. De ritprijs blijft gelijk.',
  riderAboard:
    'De nieuwe auto komt naar waar de passagier nu is, en de ritprijs blijft gelijk. {{name}} raakt de rit kwijt en moet zich melden voor nieuwe ritten.',
  positionOld:
    'De positie is verouderd. Vraag de passagier waar die is en geef het door aan de nieuwe chauffeur.',
  driveTo: 'Rijtijd naar {{place}}',
  letDispatchChoose: 'Automatisch kiezen',
  noneFree: 'Er is nu geen andere auto vrij. Tyari zoekt de eerste die vrijkomt.',
  submit: 'Auto sturen',
  offered: 'Aangeboden aan {{name}}.',
  searching: 'Er wordt een auto gekozen.',
  brokenOff: 'De rit is onderbroken bij {{place}}, om verder te gaan in een andere auto.',
  charged:
    '{{name}} meldde om {{time}} een kaartbetaling van {{amount}}, maar was deze rit al kwijt (referentie: {{reference}}). Die telt mee voor die auto. Na afloop van de rit kan een manager het bedrag terugbetalen. Heeft de passagier maar één keer betaald, voeg dan een notitie toe om het te houden. Na elke notitie bij deze rit verdwijnt de melding, en houdt de betaling geen verwijdering meer tegen.',
  bookAgain: { action: 'Opnieuw boeken', done: 'Opnieuw geboekt.', open: 'Nieuwe rit openen' },
  alert: {
    rider_stranded: 'Gestrande passagier wacht op een andere auto',
    rider_left_stranded: 'Geen auto gevonden voor een gestrande passagier',
    rider_waiting: 'Passagier wacht en er is geen auto',
    ride_declined: 'Geen chauffeur nam een rit aan, terwijl er een auto vrij is',
    charged_after_replacement: '{{amount}} afgerekend door een vervangen chauffeur',
  },
};
