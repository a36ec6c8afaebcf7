export default {
  title: 'Deletions',
  subtitle: 'People who asked for their data to be erased.',
  waiting: 'Waiting requests',
  when: 'A rider is erased within a day. A driver is erased when you choose Erase record, and within {{days}} days in any case.',
  requests: 'Deletion requests',
  person: 'Person',
  asked: 'Asked',
  due: 'Due',
  automatic: 'Automatic',
  empty: {
    title: 'No deletion is waiting',
    hint: 'People ask for it under Account in the app. A request leaves this list once it is carried out.',
  },
};
