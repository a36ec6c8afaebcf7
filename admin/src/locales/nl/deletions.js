export default {
  title: 'Verwijderingen',
  subtitle: 'Mensen die hebben gevraagd hun gegevens te wissen.',
  waiting: 'Openstaande verzoeken',
  when: 'Een passagier wordt binnen een dag gewist. Een chauffeur wordt gewist als je Gegevens wissen kiest, en in elk geval binnen {{days}} dagen.',
  requests: 'Verwijderverzoeken',
  person: 'Persoon',
  asked: 'Gevraagd',
  due: 'Uiterlijk',
  automatic: 'Automatisch',
  empty: {
    title: 'Geen openstaande verzoeken',
    hint: 'Mensen vragen dit aan onder Account in de app. Een uitgevoerd verzoek verdwijnt uit deze lijst.',
  },
};
