export default {
  label: 'Access',
  hint: 'A dispatcher runs the live day, rides and feedback. A bookkeeper reads the money and hours. A manager may do everything.',
  level: {
    manager: 'Manager',
    dispatcher: 'Dispatcher',
    bookkeeper: 'Bookkeeper',
  },
  change: {
    action: 'Change access',
    title: 'Change access for {{name}}',
    description: 'It takes effect at once.',
    done: 'Access changed.',
  },
  refused: {
    title: 'No access',
    message: 'This page is not part of your access ({{level}})',
    hint: 'Ask a manager if you need it.',
  },
  leftToManager: 'A manager can settle or refund it.',
};
