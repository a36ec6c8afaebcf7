export default {
  unsaved: 'Your changes are not saved.',
  keepEditing: 'Keep editing',
  discard: 'Discard',
  unanswered: 'That got no answer, so it may not have gone through. Try again.',
  tooLong: 'Use at most {{most}} characters.',
  fileTooLarge: 'Choose a file of at most {{most}} MB.',
  date: {
    today: 'Today',
    placeholder: 'dd-mm-yyyy',
    invalid: 'Enter a date with the day first, such as 31-01-2027.',
  },
  time: {
    placeholder: 'hh:mm',
    invalid: 'Enter a time such as 07:30 or 19:30.',
  },
  mobile: {
    label: 'Mobile number',
    missing: 'Enter a mobile number.',
    convertRider:
      'If you go on, that account is signed out and can no longer book rides. Its past rides and receipts are kept.',
    useAnother: 'Use another number',
  },
};
