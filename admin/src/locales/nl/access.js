export default {
  label: 'Toegang',
  hint: 'Een centralist regelt de lopende dag, ritten en feedback. Een boekhouder leest de bedragen en uren. Een manager mag alles.',
  level: {
    manager: 'Manager',
    dispatcher: 'Centralist',
    bookkeeper: 'Boekhouder',
  },
  change: {
    action: 'Toegang wijzigen',
    title: 'Toegang van {{name}} wijzigen',
    description: 'Dit geldt meteen.',
    done: 'Toegang gewijzigd.',
  },
  refused: {
    title: 'Geen toegang',
    message: 'Deze pagina hoort niet bij je toegang ({{level}})',
    hint: 'Vraag het een manager als je de pagina nodig hebt.',
  },
  leftToManager: 'Een manager kan het bedrag behouden of terugbetalen.',
};
