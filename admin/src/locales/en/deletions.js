export default {
  title: 'Deletions',
  subtitle: 'People who asked for their data to be erased.',
  waiting: 'Waiting requests',
  when: 'A rider is erased within the hour. A driver, or a rider with an open case, is erased when you choose Erase record, or automatically after {{days}} days.',
  requests: 'Deletion requests',
  person: 'Person',
  asked: 'Asked',
  due: 'Due',
  automatic: 'Automatic',
  heldFor: 'Held for',
  settled: 'Nothing any more',
  hold: {
    unpaid_fare: 'Unpaid fare',
    unresolved_charge: 'Unresolved charge',
    open_alarm: 'Open alarm',
    low_feedback: 'Unhandled low rating',
    blocked: 'Block',
    number_lost: 'Recycled number',
  },
  erases: {
    rider:
      'Their name, numbers, places, notes and feedback are erased now, and a block on their number ends. This cannot be undone, so finish their case first.',
    driver:
      'Their name, numbers and photo are erased now, also from past rides and the change log. Complaints stay, with those blanked. This cannot be undone, so finish payroll and the day close first.',
    ops: 'Their name and number are erased now. Their changes and notes stay, without a name. This cannot be undone.',
  },
  empty: {
    title: 'No deletion is waiting',
    hint: 'People ask for it under Account in the app. A request leaves this list once it is carried out.',
  },
};
