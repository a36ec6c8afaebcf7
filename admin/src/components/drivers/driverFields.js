import { MAX_LENGTH } from '@tyari/common/limits.js';
import { formatPhone } from '@tyari/common/phone.js';
import { array, number, string } from 'yup';
import { t } from '../../services/i18n.js';
import { today } from '../../services/serverClock.js';
import { WEEKDAYS } from '../../utils/format.js';
import {
  blankAsNull,
  MOBILE_NUMBER_FIELD,
  optionalText,
  requiredText,
  typedDay,
  typedTime,
} from '../../utils/rules.js';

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
  offersToday: true,
  hint: t('drivers.field.checkHint'),
  rule: blankAsNull(typedDay()),
});

// The driver's own car is always on offer, so that saving never takes it away by accident.
function carOptions(cars = [], ownCar) {
  const isListed = !ownCar || cars.some(({ value }) => value === ownCar.id);
  const unlisted = isListed ? [] : [{ value: ownCar.id, label: ownCar.plate }];
  return [{ value: '', label: t('drivers.noCar') }, ...unlisted, ...cars];
}

export const driverFields = (cars, ownCar) => [
  {
    name: 'fullName',
    label: t('drivers.field.fullName'),
    half: true,
    rule: requiredText(MAX_LENGTH.fullName, t('drivers.field.fullNameMissing')),
  },
  {
    name: 'vehicleId',
    label: t('common.car'),
    half: true,
    options: carOptions(cars, ownCar),
    rule: blankAsNull(string()),
    refusals: ['vehicle_unavailable', 'shift_running'],
  },
  { ...MOBILE_NUMBER_FIELD, half: true, hint: t('drivers.field.phoneHint') },
  {
    name: 'workPhone',
    label: t('drivers.field.workPhone'),
    type: 'tel',
    half: true,
    hint: t('drivers.field.workPhoneHint'),
    rule: optionalText(MAX_LENGTH.phone),
  },
  checkDate('vettedOn', t('drivers.field.vettedOn')),
  checkDate('trainedOn', t('drivers.field.trainedOn')),
  {
    name: 'start',
    label: t('drivers.field.start'),
    type: 'time',
    half: true,
    rule: partOfHours(typedTime(), t('drivers.field.startMissing')),
  },
  {
    name: 'end',
    label: t('drivers.field.end'),
    type: 'time',
    half: true,
    rule: partOfHours(typedTime(), t('drivers.field.endMissing')).test(
      'has-length',
      t('drivers.field.endIsStart'),
      (end, { parent }) => !end || end !== parent.start,
    ),
  },
  {
    name: 'days',
    label: t('drivers.field.days'),
    type: 'checkbox',
    options: WEEKDAYS.map((label, index) => ({ value: index + 1, label })),
    rule: partOfHours(array(number()), t('drivers.field.daysMissing')),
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

const hoursOf = ({ start, end, days }) => (start ? { start, end, days } : null);

/** The hours are one value to the server, so a change to any part sends all three. */
export function toRequestBody(changes, values = changes) {
  const { start, end, days, ...rest } = changes;
  return (start ?? end ?? days) === undefined ? rest : { ...rest, hours: hoursOf(values) };
}
