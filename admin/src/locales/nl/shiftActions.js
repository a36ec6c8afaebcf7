export default {
  pause: { action: 'Pauzeren', done: '{{name}} krijgt geen nieuwe ritten tot je ze hervat.' },
  resume: { action: 'Hervatten', done: '{{name}} kan weer ritten krijgen.' },
  changeCar: {
    action: 'Auto wisselen',
    title: '{{name}} in een andere auto zetten',
    description: 'De dienst loopt door. De nieuwe auto geldt ook voor latere diensten.',
    choose: 'Kies een auto',
    done: 'Auto gewisseld.',
  },
};
