export default {
  title: 'Chauffeurs',
  subtitle: 'Alleen wie hier is toegevoegd, kan als chauffeur inloggen.',
  searchHint: 'Naam, telefoon of kenteken',
  hours: 'Werktijd',
  noCar: 'Geen auto',
  offShift: 'Buiten dienst',
  seeRides: 'Ritten bekijken',
  reactivated: 'Chauffeur opnieuw geactiveerd.',
  filter: {
    active: 'Alle actieve',
    onShift: 'In dienst',
    unchecked: 'Controle ontbreekt',
  },
  checks: {
    title: 'Screening en training',
    notVetted: 'Niet gescreend',
    notTrained: 'Niet getraind',
    done: 'In orde',
  },
  empty: {
    title: 'Nog geen chauffeurs',
    hint: 'Voeg een chauffeur toe met een mobiel nummer. Daarmee logt die in op de app.',
  },
  field: {
    fullName: 'Volledige naam',
    fullNameMissing: 'Vul de naam van de chauffeur in.',
    phoneHint: 'Om in te loggen. Passagiers zien het nooit.',
    workPhone: 'Werknummer',
    workPhoneHint: 'Passagiers bellen dit, of anders de centrale.',
    checkHint: 'Zonder deze datum start geen dienst.',
    vettedOn: 'Gescreend op',
    trainedOn: 'Getraind op',
    start: 'Dienst begint',
    startMissing: 'Vul in wanneer de dienst begint.',
    end: 'Dienst eindigt',
    endMissing: 'Vul in wanneer de dienst eindigt.',
    endIsStart: 'De eindtijd moet verschillen van de begintijd.',
    days: 'Dagen waarop de dienst begint',
    daysMissing: 'Kies minstens één dag.',
  },
  add: {
    action: 'Chauffeur toevoegen',
    title: 'Nieuwe chauffeur',
    description:
      'Een naam en een mobiel nummer zijn voor nu genoeg. Voor een dienst zijn ook een auto en beide datums nodig.',
    convertRider: 'Omzetten naar chauffeur',
    done: 'Chauffeur toegevoegd. Inloggen kan nu.',
  },
  edit: {
    description:
      'Bij een nieuw mobiel nummer wordt de chauffeur uitgelogd, behalve tijdens een rit.',
    deletesRider:
      'Dat gebeurt ook als een chauffeur een nieuw nummer in de app probeert. Geef je het aan {{name}}, dan wordt het passagiersaccount verwijderd.',
    deleteRider: 'Passagiersaccount verwijderen',
    done: 'Chauffeur opgeslagen.',
  },
  photo: {
    add: 'Foto toevoegen',
    change: 'Foto wijzigen',
    title: 'Foto van {{name}}',
    description: 'Passagiers zien de foto voordat ze worden opgehaald.',
    label: 'Foto',
    hint: 'Een JPEG, PNG of WebP met het gezicht in het midden. De foto wordt vierkant bijgesneden.',
    missing: 'Kies een foto.',
    save: 'Foto opslaan',
    done: 'Foto opgeslagen.',
  },
  removePhoto: {
    action: 'Foto verwijderen',
    title: 'De foto van {{name}} verwijderen?',
    description: 'Passagiers zien dan alleen de naam, de auto en het kenteken.',
    done: 'Foto verwijderd.',
  },
  endShift: {
    action: 'Dienst stoppen',
    title: 'De dienst van {{name}} stoppen?',
    description: 'De chauffeur krijgt geen ritten meer en de auto is vrij voor de volgende.',
    done: 'Dienst gestopt.',
  },
  deactivate: {
    description:
      'De dienst stopt en de chauffeur wordt meteen uitgelogd. Je kunt het account later opnieuw activeren.',
    onRide:
      'Als je doorgaat, komen er geen nieuwe ritten. De chauffeur maakt een aangenomen rit af, tenzij je een andere auto stuurt, en wordt dan uitgelogd.',
    anyway: 'Toch deactiveren',
    wait: 'Wachten tot na de rit',
    done: 'Chauffeur gedeactiveerd.',
  },
  erase: {
    action: 'Gegevens wissen',
    title: 'De gegevens van {{name}} wissen?',
    description:
      'Naam, nummers en foto worden nu gewist, ook uit eerdere ritten en het logboek. Dit kan niet ongedaan worden gemaakt, dus rond eerst de lonen en de dagafsluiting af.',
    done: 'Gegevens gewist.',
  },
};
