export default {
  title: 'Interne notities',
  subtitle: 'Passagiers en chauffeurs zien deze nooit.',
  label: 'Notitie',
  missing: 'Schrijf een notitie.',
  aboutFeedback: 'over de feedback',
  add: {
    action: 'Notitie toevoegen',
    title: 'Nieuwe notitie',
    done: 'Notitie toegevoegd.',
  },
};
