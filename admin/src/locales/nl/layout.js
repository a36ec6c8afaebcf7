export default {
  operations: 'Beheer',
  pages: "Pagina's",
  messages: 'Meldingen',
  menu: 'Menu',
  skip: 'Naar de inhoud',
  section: {
    day: 'De dag',
    fleet: 'Wagenpark',
    office: 'Kantoor',
  },
  alerts: 'om op te volgen',
  signOut: 'Uitloggen',
  offline: 'Geen verbinding, dus deze pagina kan verouderd zijn. Opnieuw verbinden…',
  crash: {
    title: 'Deze pagina kan niet worden getoond',
    hint: 'Misschien is de verbinding weggevallen of is Tyari net bijgewerkt. Laad de pagina opnieuw.',
    reload: 'Opnieuw laden',
  },
  notFound: {
    title: 'Pagina niet gevonden',
    message: 'Op dit adres staat niets',
    hint: 'Controleer de link.',
    home: 'Naar de startpagina',
  },
};
