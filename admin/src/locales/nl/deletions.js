export default {
  title: 'Verwijderingen',
  subtitle: 'Mensen die hebben gevraagd hun gegevens te wissen.',
  waiting: 'Openstaande verzoeken',
  when: 'Een passagier wordt binnen een uur gewist. Een chauffeur, of een passagier voor wie nog iets loopt, wordt gewist als je Gegevens wissen kiest, of automatisch na {{days}} dagen.',
  requests: 'Verwijderverzoeken',
  person: 'Persoon',
  asked: 'Gevraagd',
  due: 'Uiterlijk',
  automatic: 'Automatisch',
  heldFor: 'Vastgehouden voor',
  settled: 'Niets meer',
  hold: {
    unpaid_fare: 'Onbetaalde rit',
    unresolved_charge: 'Betaling niet afgehandeld',
    open_alarm: 'Open alarm',
    low_feedback: 'Lage beoordeling niet afgehandeld',
    blocked: 'Blokkade',
    number_lost: 'Nummer opnieuw uitgegeven',
  },
  erases: {
    rider:
      'Naam, nummers, adressen, notities en feedback worden nu gewist, en een blokkade op het nummer vervalt. Dit kan niet ongedaan worden gemaakt, dus rond eerst af wat nog loopt.',
    driver:
      'Naam, nummers en foto worden nu gewist, ook uit eerdere ritten en het logboek. Klachten blijven staan, zonder naam en nummers. Dit kan niet ongedaan worden gemaakt, dus rond eerst de lonen en de dagafsluiting af.',
    ops: 'Naam en nummer worden nu gewist. Wijzigingen en notities blijven staan, zonder naam. Dit kan niet ongedaan worden gemaakt.',
  },
  empty: {
    title: 'Geen openstaande verzoeken',
    hint: 'Mensen vragen dit aan onder Account in de app. Een uitgevoerd verzoek verdwijnt uit deze lijst.',
  },
};
