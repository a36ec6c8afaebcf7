export default {
  because: {
    felt_unsafe: 'Kept apart from this rider since {{day}}, after a safety concern.',
    one_star: 'Kept apart from this rider since {{day}}, after a 1-star rating.',
    ops: 'Kept apart from this rider since {{day}}, by operations.',
  },
  set: {
    action: 'Keep apart',
    title: 'Keep {{name}} and this rider apart?',
    description:
      'They are not paired again until you lift this. Neither is told. A ride under way goes on.',
    done: 'They will not be paired again.',
  },
  lift: {
    action: 'Allow pairing',
    title: 'Let {{name}} drive this rider again?',
    description: 'They can be paired from the next booking on.',
    done: 'They can be paired again.',
  },
};
