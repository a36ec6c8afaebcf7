export default {
  title: 'Rit naar {{place}}',
  untitled: 'Rit',
  subtitle: 'Geboekt op {{moment}} · {{distance}}',
  driverUntil: 'Chauffeur tot {{time}}',
  map: 'Kaart van de route',
  pickupNote: 'Bericht voor de chauffeur:',
  erased: {
    title: 'De route is gewist',
    hint: 'De passagier heeft de gegevens laten verwijderen. De ritprijs en de bon blijven bewaard.',
  },
  cancel: {
    action: 'Rit annuleren',
    title: 'Deze rit annuleren?',
    description: 'De passagier en de chauffeur zien het meteen.',
    unpaid:
      'Als je annuleert, staat hij als onbetaald in de dagafsluiting. Is er al afgerekend, leg dan de betaling vast.',
    asUnpaid: 'Annuleren als onbetaald',
    reason: 'Reden',
    reasonHint: 'De passagier leest dit.',
    keep: 'Rit houden',
    done: 'Rit geannuleerd.',
    already:
      'De rit was al geannuleerd. Je reden staat in de tijdlijn, maar de passagier ziet hem niet.',
  },
};
