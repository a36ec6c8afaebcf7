export default {
  title: 'De rit van {{name}}',
  untitled: 'Gedeelde rit',
  loading: 'De rit wordt opgezocht…',
  map: 'Kaart van de rit',
  minutes: '{{minutes}} min',
  toPickup: 'tot ophalen',
  toDestination: 'te gaan',
  ended: 'Deze rit wordt niet meer gedeeld',
  endedHint:
    'De rit is afgelopen, of de passagier is gestopt met delen. Vraag zo nodig om een nieuwe link.',
  unreachable: 'Geen verbinding. We blijven het proberen.',
};
