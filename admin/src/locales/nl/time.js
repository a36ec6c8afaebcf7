export default {
  everyDay: 'Elke dag',
  hours: '{{hours}} uur',
  days_one: '{{count}} dag',
  days_other: '{{count}} dagen',
  ago: '{{age}} geleden',
};
