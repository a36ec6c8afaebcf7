export default {
  because: {
    felt_unsafe: 'Sinds {{day}} niet meer gekoppeld aan deze passagier, na een veiligheidsmelding.',
    one_star:
      'Sinds {{day}} niet meer gekoppeld aan deze passagier, na een beoordeling met 1 ster.',
    ops: 'Sinds {{day}} niet meer gekoppeld aan deze passagier, door de centrale.',
  },
  set: {
    action: 'Niet meer koppelen',
    title: '{{name}} niet meer aan deze passagier koppelen?',
    description:
      'Dit geldt tot je het opheft. Geen van beiden krijgt bericht. Een lopende rit gaat door.',
    done: 'Ze worden niet meer gekoppeld.',
  },
  lift: {
    action: 'Koppelen toestaan',
    title: 'Mag {{name}} deze passagier weer rijden?',
    description: 'Vanaf de volgende boeking kunnen ze weer worden gekoppeld.',
    done: 'Ze kunnen weer worden gekoppeld.',
  },
};
