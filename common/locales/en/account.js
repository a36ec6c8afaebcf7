export default {
  title: 'Account',
  firstName: 'First name',
  firstNameMissing: 'Enter your first name.',
  editName: 'Edit name',
  number: {
    title: 'Change number',
    message: 'Your places and rides move with you. Any other phone is signed out.',
    label: 'New phone number',
    hint: 'We will text it a code. Outside Suriname, start with + and the country code.',
    another: 'Use another number',
    replace: {
      title: 'That number has an account',
      message:
        'If you go on, that other account is deleted, with its places and rides. The account that you are using now stays.',
      confirm: 'Delete the other account',
    },
  },
  language: {
    title: 'Language',
    message: 'Also for text messages, notifications and receipts.',
    phone: 'Same as phone',
    en: 'English',
    nl: 'Nederlands',
  },
  privacy: 'Privacy notice',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your rides stay in your account. To sign in again you need a new code.',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'You are signed out everywhere, and your personal data is removed within {{days}} days. Receipts are kept without your name or places. This cannot be undone.',
    word: 'DELETE',
    prompt: 'Type {{word}} to confirm',
    confirm: 'Delete my account',
  },
};
