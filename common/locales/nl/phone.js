export default {
  locationPurpose:
    'Tyari gebruikt je locatie om je ophaalpunt te bepalen. Chauffeurs delen hun locatie met passagiers en de centrale, alleen tijdens hun dienst.',
  motionPurpose: 'Tyari gebruikt geen bewegingsgegevens en vraagt er niet om.',
  channels: {
    'ride-updates': 'Berichten over je rit',
    'driver-alerts': 'Meldingen voor chauffeurs',
  },
};
