import { MAX_LENGTH } from '@tyari/common/limits.js';
import { formatPhone } from '@tyari/common/phone.js';
import { array, number, string } from 'yup';
import { today } from '../../services/serverClock.js';
import { WEEKDAYS } from '../../utils/format.js';
import { blankAsNull, MOBILE_NUMBER_FIELD, optionalText, requiredText } from '../../utils/rules.js';

/** The three parts of the hours are given together or not at all. */
const partOfHours = (rule, missing) =>
  rule.test('whole-hours', missing, (value, { parent: { start, end, days } }) =>
    [start, end, days].some((part) => part.length > 0) ? value.length > 0 : true,
  );

const checkDate = (name, label) => ({
  name,
  label,
  type: 'date',
  half: true,
  max: today(),
  rule: blankAsNull(string()),
});

// The driver's own car is always on offer, so that saving never takes it away by accident.
function carOptions(cars = [], ownCar) {
  const isListed = !ownCar || cars.some(({ value }) => value === ownCar.id);
  const unlisted = isListed ? [] : [{ value: ownCar.id, label: ownCar.plate }];
  return [{ value: '', label: 'No car' }, ...unlisted, ...cars];
}

export const driverFields = (cars, ownCar) => [
  {
    name: 'fullName',
    label: 'Full name',
    half: true,
    rule: requiredText(MAX_LENGTH.fullName, "Enter the driver's name."),
  },
  {
    name: 'vehicleId',
    label: 'Car',
    half: true,
    options: carOptions(cars, ownCar),
    rule: blankAsNull(string()),
    refusals: ['vehicle_unavailable', 'shift_running'],
  },
  { ...MOBILE_NUMBER_FIELD, half: true, hint: 'For signing in. Riders never see it.' },
  {
    name: 'workPhone',
    label: 'Work number',
    type: 'tel',
    half: true,
    hint: 'Riders call this, or else dispatch.',
    rule: optionalText(MAX_LENGTH.phone),
  },
  checkDate('vettedOn', 'Vetted on'),
  checkDate('trainedOn', 'Trained on'),
  {
    name: 'start',
    label: 'Shift starts',
    type: 'time',
    half: true,
    rule: partOfHours(string(), 'Enter when the shift starts.'),
  },
  {
    name: 'end',
    label: 'Shift ends',
    type: 'time',
    half: true,
    rule: partOfHours(string(), 'Enter when the shift ends.').test(
      'has-length',
      'The shift must end at another time than it starts.',
      (end, { parent }) => !end || end !== parent.start,
    ),
  },
  {
    name: 'days',
    label: 'Days on which the shift starts',
    type: 'checkbox',
    options: WEEKDAYS.map((label, index) => ({ value: index + 1, label })),
    rule: partOfHours(array(number()), 'Choose at least one day.'),
  },
];

export const toFormValues = ({ phone, workPhone, vehicle, hours, ...driver } = {}) => ({
  ...driver,
  ...hours,
  phone: formatPhone(phone),
  workPhone: formatPhone(workPhone),
  vehicleId: vehicle?.id,
  days: hours?.days.map(String) ?? [],
});

export const toRequestBody = ({ start, end, days, ...values }) => ({
  ...values,
  hours: start ? { start, end, days } : null,
});
