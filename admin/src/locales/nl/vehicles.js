export default {
  title: 'Voertuigen',
  subtitle: 'Chauffeurs kunnen een auto delen, één dienst tegelijk.',
  searchHint: 'Kenteken, model of kleur',
  filter: {
    inService: 'In gebruik',
    retired: 'Buiten gebruik',
  },
  status: {
    retired: 'Buiten gebruik sinds {{date}}',
    parked: 'Geparkeerd',
    onTheRoad: 'Op de weg',
  },
  empty: {
    title: 'Nog geen voertuigen',
    hint: 'Voeg hier een auto toe en geef hem daarna aan een chauffeur.',
  },
  field: {
    model: 'Merk en model',
    modelMissing: 'Vul het merk en het model in.',
    plate: 'Kenteken',
    plateMissing: 'Vul het kenteken in.',
    colour: 'Kleur',
    colourMissing: 'Vul de kleur in.',
  },
  add: {
    action: 'Voertuig toevoegen',
    title: 'Nieuw voertuig',
    description:
      'Hieraan herkennen passagiers de auto. Elke auto is elektrisch en heeft plaats voor {{seats}} passagiers.',
    done: 'Voertuig toegevoegd.',
  },
  edit: {
    done: 'Voertuig opgeslagen.',
  },
  retire: {
    action: 'Buiten gebruik stellen',
    title: '{{plate}} buiten gebruik stellen?',
    description:
      'De auto kan niet meer aan een chauffeur worden gegeven. Bij eerdere ritten blijft hij staan.',
    hasDrivers:
      'Voor {{names, list}} is dan een andere auto nodig om een dienst te starten. Bij eerdere ritten blijft deze staan.',
    confirm: 'Buiten gebruik stellen',
    done: 'Voertuig buiten gebruik gesteld.',
  },
  restore: {
    action: 'Weer in gebruik nemen',
    done: 'Voertuig weer in gebruik.',
  },
};
