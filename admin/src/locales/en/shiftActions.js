export default {
  pause: { action: 'Pause rides', done: '{{name}} gets no new rides until you resume them.' },
  resume: { action: 'Resume rides', done: '{{name}} can get rides again.' },
  changeCar: {
    action: 'Change car',
    title: 'Move {{name}} to another car',
    description: 'The shift goes on. The new car stays theirs for later shifts too.',
    choose: 'Choose a car',
    done: 'Car changed.',
  },
};
