export default {
  operations: 'Operations',
  pages: 'Pages',
  messages: 'Messages',
  menu: 'Menu',
  skip: 'Skip to the page',
  section: {
    day: 'The day',
    fleet: 'Fleet',
    office: 'Office',
  },
  alerts: 'to attend to',
  signOut: 'Sign out',
  offline: 'No connection, so this page may be out of date. Reconnecting…',
  crash: {
    title: 'This page could not be shown',
    hint: 'The connection may have dropped, or Tyari has just been updated. Reload to try again.',
    reload: 'Reload',
  },
  notFound: {
    title: 'Page not found',
    message: 'There is nothing at this address',
    hint: 'Check the link.',
    home: 'Go to the start page',
  },
};
