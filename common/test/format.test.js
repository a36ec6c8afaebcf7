import { localDay } from '../cityTime.js';
import {
  formatDateTime,
  formatDayAndTime,
  formatKm,
  formatMoney,
  wholeMinutes,
} from '../format.js';

test('money below zero has its sign in front', () => {
  expect(formatMoney('-1234.50', 'en')).toBe('−$1,234.50');
});

test('in Dutch a fare says US$, since a bare $ means Surinamese dollars', () => {
  expect(formatMoney('1234.50', 'en')).toBe('$1,234.50');
  expect(formatMoney('1234.50', 'nl')).toBe('US$\u00a01.234,50');
  expect(formatKm('6.40', 'nl')).toBe('6,40\u00a0km');
});

test('days and times are those of Paramaribo', () => {
  expect(localDay('2027-03-02T02:50:00Z')).toBe('2027-03-01');
  expect(formatDateTime('2027-03-02T02:50:00Z', 'nl')).toBe('1 mrt. 2027, 23:50');
});

test('a Dutch weekday has two letters', () => {
  expect(formatDayAndTime('2027-03-01T15:00:00Z', 'nl')).toBe('ma 1 mrt., 12:00');
  expect(formatDayAndTime('2027-03-01T15:00:00Z', 'en')).toBe('Mon 1 Mar, 12:00');
});

test('a wait never reads 0 minutes', () => {
  expect([5, 89, 90].map(wholeMinutes)).toEqual([1, 1, 2]);
});
