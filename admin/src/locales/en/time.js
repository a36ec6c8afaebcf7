export default {
  everyDay: 'Every day',
  hours: '{{hours}} h',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
  ago: '{{age}} ago',
};
