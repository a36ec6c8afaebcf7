export default {
  open: "Open the rider's page",
  openNamed: 'Open the page of {{name}}',
  closed: 'Closed',
  dormant: 'Long unused',
  since: {
    rider: 'Rider since {{date}}',
    guest: 'Guest on this landline since {{date}}',
  },
  count: {
    completed: 'Completed rides',
    cancelled: 'Cancelled on a driver',
    noShows: 'No-shows',
    unpaid: 'Unpaid fares',
  },
  state: {
    blocked: 'Blocked since {{date}}:',
    waiting:
      'After many cancellations, they cannot book in the app until {{time}}. You can still book for them.',
    dormant:
      'Unused since {{date}}, so the number may have a new holder. Tell a caller nothing from this page until they have shown that the account is theirs.',
    numberLost:
      'Closed on {{date}} by whoever has the number now, after it had long gone unused. Until it is erased, Change number gives it back to its owner.',
    closed: 'Closed on {{date}}, and waiting to be erased.',
  },
  reason: 'Reason',
  reasonHint: 'It is kept with the notes. The rider never sees it.',
  reasonMissing: 'Give a reason.',
  block: {
    action: 'Block',
    title: 'Block this rider?',
    description: 'They cannot book, in the app or by phone. A ride that is under way goes on.',
    done: 'Rider blocked.',
  },
  unblock: {
    action: 'Unblock',
    title: 'Unblock this rider?',
    description: 'They can book again at once.',
    done: 'Rider unblocked.',
  },
  number: {
    action: 'Change number',
    title: "Change the rider's number",
    description:
      'The code proves only the new number. First make sure that the account is theirs: ask where their last rides went. They are then signed out everywhere.',
    label: 'New mobile number',
    askCode: 'Ask the rider for the code that went to {{phone}}.',
    replaces: 'If you go on, that other account is deleted, with its places and ride history.',
    replace: 'Delete the other account',
    done: 'Number changed.',
  },
  close: {
    action: 'Erase on request',
    title: 'Close and erase this account?',
    description:
      'Only if the rider asks for it. They are signed out, and erased within the hour, or after {{days}} days if a case is open. This cannot be undone.',
    done: 'Account closed.',
  },
  alert: {
    many_cancellations: '{{count}} cancellations in half an hour',
    codes_capped: {
      day: 'The daily limit on sign-in codes is reached',
      abroad: 'The daily limit on codes abroad is reached',
      country: 'The daily limit on codes to {{country}} is reached',
      address: 'One network has reached its limit on sign-in codes',
    },
  },
};
