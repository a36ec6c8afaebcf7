import { formatDayAndTime, formatTime } from '@tyari/common/format.js';
import { bookableTimes } from '@tyari/common/reservations.js';
import { choicesAround } from '../../src/screens/rider/reservations/timeChoices.js';

const at = (day, time) => Date.parse(`2027-03-${day}T${time}-03:00`);

test('another day keeps the time, except where that is too soon or too far ahead', () => {
  const times = bookableTimes(at(10, '22:12'));
  const days = choicesAround(at(11, '22:30'), times).day.map((time) => formatDayAndTime(time));
  expect(days).toHaveLength(8);
  expect([days[0], days[2], days[7]]).toEqual([
    'Wed 10 Mar, 22:45',
    'Fri 12 Mar, 22:30',
    'Wed 17 Mar, 22:10',
  ]);

  const { hour, minute } = choicesAround(times[0], times);
  expect(hour.map((time) => formatTime(time))).toEqual(['22:45', '23:45']);
  expect(minute.map((time) => formatTime(time))).toEqual(['22:45', '22:50', '22:55']);
});

test('just before midnight, today is not offered', () => {
  const times = bookableTimes(at(10, '23:40'));
  expect(formatDayAndTime(choicesAround(times[0], times).day[0])).toBe('Thu 11 Mar, 00:10');
});
