export default {
  title: 'Voertuigen',
  subtitle: 'Chauffeurs kunnen een auto delen, één dienst tegelijk.',
  searchHint: 'Kenteken, model of kleur',
  batteryGiven: 'Laatste stand',
  filter: {
    inFleet: 'Alle actieve',
    retired: 'Afgevoerd',
  },
  sort: {
    label: 'Sorteren op',
    battery: 'Laagste accu',
  },
  status: {
    problem: 'Probleem gemeld',
    retired: 'Afgevoerd op {{date}}',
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
    range: 'Actieradius (km)',
    rangeHint: 'Met een volle accu, in de stad. Leeg telt als {{assumed}} km.',
    rangeInvalid: 'Vul hele kilometers in, van {{least}} tot {{most}}.',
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
  takeOut: {
    action: 'Buiten gebruik stellen',
    keep: 'Buiten gebruik houden',
    title: '{{plate}} buiten gebruik stellen?',
    description:
      'De auto krijgt geen ritten tot je hem vrijgeeft. Een rit die de chauffeur al heeft aangenomen, gaat door.',
    done: 'Voertuig buiten gebruik.',
  },
  putBack: {
    action: 'Weer vrijgeven',
    done: 'Voertuig weer in gebruik.',
  },
  retire: {
    action: 'Afvoeren',
    title: '{{plate}} afvoeren?',
    description:
      'De auto kan niet meer aan een chauffeur worden gegeven. Bij eerdere ritten blijft hij staan.',
    hasDrivers:
      'Voor {{names, list}} is dan een andere auto nodig om een dienst te starten. Bij eerdere ritten blijft deze staan.',
    confirm: 'Voertuig afvoeren',
    done: 'Voertuig afgevoerd.',
  },
  restore: {
    action: 'Terugzetten in het wagenpark',
    done: 'Voertuig terug in het wagenpark.',
  },
};
