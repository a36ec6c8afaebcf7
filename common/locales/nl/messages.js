export default {
  title: { rider: 'Bericht aan je chauffeur', driver: 'Bericht aan de passagier' },
  said: {
    you: 'Jij, {{time}}: {{message}}',
    rider: 'Passagier, {{time}}: {{message}}',
    driver: 'Chauffeur, {{time}}: {{message}}',
  },
  carsExpected: {
    today: 'Auto’s verwacht vanaf {{time}}',
    tomorrow: 'Auto’s morgen verwacht vanaf {{time}}',
    later: 'Auto’s verwacht op {{date}} vanaf {{time}}',
  },
};
