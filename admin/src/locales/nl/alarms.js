export default {
  name: 'Alarmen',
  title: {
    alarm_rider: 'Alarm van een passagier',
    alarm_driver: 'Stil alarm van een chauffeur',
    safety_concern_driver: 'Chauffeur annuleerde om een onveilige situatie',
  },
  advice: {
    rider: 'De chauffeur is niet ingelicht.',
    driver: 'Bel je de chauffeur, dan kan iemand meeluisteren.',
  },
  open: { alarm: 'Nog niet opgepakt', safety_concern: 'Nog niet opgevolgd' },
  takenBy: 'Opgepakt door {{name}} om {{time}}',
  closedBy: 'Afgesloten door {{name}} op {{time}}',
  position: {
    phone: 'Positie op dat moment',
    car: 'De auto op dat moment',
    pickup: 'Het ophaalpunt',
    unknown: 'Onbekend',
  },
  take: 'Alarm oppakken',
  showCar: 'Toon auto nu',
  openLive: 'Pak het op bij Live',
  close: {
    action: 'Afsluiten met notitie',
    title: { alarm: 'Dit alarm afsluiten', safety_concern: 'Deze melding afsluiten' },
    note: 'Wat er is gebeurd en wat er is gedaan',
    submit: 'Opslaan en afsluiten',
    done: 'Afgesloten',
  },
  sound: {
    blocked: 'Alarmen zijn stil: de browser blokkeert geluid. Klik ergens om het aan te zetten.',
    test: 'Geluid testen',
  },
};
