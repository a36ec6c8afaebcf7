export default {
  title: 'Servicegebieden',
  subtitle:
    'Een rit begint en eindigt in een gebied dat aanstaat. De app neemt wijzigingen meteen over.',
  map: 'Kaart van de servicegebieden',
  list: {
    title: 'Gebieden',
    noneOn: 'Er staat geen gebied aan, dus niemand kan boeken.',
    on: 'Passagiers kunnen boeken',
    off: 'Uitgeschakeld',
  },
  empty: {
    title: 'Nog geen gebieden',
    hint: 'Teken er een op de kaart of laad een GeoJSON-bestand.',
  },
  draft: {
    action: 'Gebied tekenen',
    new: 'Nieuw gebied',
    edit: 'Gebied bewerken',
    redraw: 'Opnieuw tekenen',
    howToDraw: 'Klik elke hoek aan op de kaart en eindig op de eerste.',
    howToMove: 'Sleep een hoek om hem te verplaatsen.',
    howToAdd: 'Sleep een stip tussen twee hoeken om er een toe te voegen.',
    howToRemove: 'Klik met rechts op een hoek om hem te verwijderen.',
    holes:
      'Een donker vlak is een gat, waar niemand kan boeken. Laad een ander bestand om het te wijzigen.',
    nameMissing: 'Geef het gebied een naam.',
    outlineMissing: 'Teken eerst de omtrek op de kaart en eindig op de eerste hoek.',
    save: 'Gebied opslaan',
    saved: 'Gebied opgeslagen.',
    added: 'Gebied toegevoegd. Passagiers kunnen er nu boeken.',
  },
  file: {
    title: 'GeoJSON laden',
    description: 'Je ziet de omtrek op de kaart voordat er iets wordt opgeslagen.',
    label: 'Bestand',
    hint: 'Zoals geojson.io of QGIS het opslaat. Alle polygonen worden samen één gebied.',
    missing: 'Kies een bestand.',
    load: 'Laden',
  },
  switchOn: {
    done: '{{name}} is ingeschakeld.',
  },
  switchOff: {
    action: 'Uitschakelen',
    title: '{{name}} uitschakelen?',
    description:
      'Passagiers kunnen niet meer van of naar dit gebied boeken. Lopende ritten gaan door.',
    lastOne:
      'Er staat geen ander gebied aan, dus niemand kan dan nog boeken. Lopende ritten gaan door.',
    done: '{{name}} is uitgeschakeld.',
  },
  delete: {
    action: 'Gebied verwijderen',
    title: '{{name}} verwijderen?',
    description: 'De omtrek gaat voorgoed verloren.',
    done: 'Gebied verwijderd.',
  },
};
