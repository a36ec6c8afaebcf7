import { parseDay, parseTime } from '../src/utils/parse.js';

test.each([
  '04-03-2027',
  '4/3/2027',
  ' 4.3.27 ',
  '04032027',
  '4 Mar 2027',
  '4 maart 2027',
  '4 mrt. 2027',
  '4MARCH27',
  '2027-03-04',
])('"%s" is 4 March 2027', (typed) => {
  expect(parseDay(typed)).toBe('2027-03-04');
});

test.each(['03/31/2027', '29-02-2027', '4-3-202', '4-3', '2027', 'soon', ''])(
  '"%s" is no day',
  (typed) => {
    expect(parseDay(typed)).toBeNull();
  },
);

test.each([
  ['19:30', '19:30'],
  ['7.30', '07:30'],
  ['730', '07:30'],
  ['1930', '19:30'],
  ['19.30 uur', '19:30'],
  ['7', '07:00'],
  ['7:30 PM', '19:30'],
  ['12am', '00:00'],
  ['7.3', null],
  ['25:00', null],
  ['07:60', null],
  ['', null],
])('the time "%s" is %s', (typed, time) => {
  expect(parseTime(typed)).toBe(time);
});
