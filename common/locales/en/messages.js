export default {
  title: { rider: 'Message your driver', driver: 'Message the rider' },
  said: {
    you: 'You, {{time}}: {{message}}',
    rider: 'Rider, {{time}}: {{message}}',
    driver: 'Driver, {{time}}: {{message}}',
  },
  carsExpected: {
    today: 'Cars expected from {{time}}',
    tomorrow: 'Cars expected tomorrow from {{time}}',
    later: 'Cars expected on {{date}} from {{time}}',
  },
};
