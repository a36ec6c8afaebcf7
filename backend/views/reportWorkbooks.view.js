import {
  count,
  date,
  dateAndTime,
  decimal,
  hours,
  longText,
  text,
  workbookOf,
} from './workbook.js';

const driver = (field) => longText('driver', (row, t) => row[field] ?? t('workbook.erased'));

const HOURS = ['workedSeconds', 'breakSeconds', 'chargingSeconds'].map((name) => hours(name));
const TAKINGS = [
  count('rides', (row) => row.charges),
  ...['charged', 'refunded', 'net', 'unpaid', 'waived'].map((name) => decimal(name)),
];

const isDeclined = ({ reason }) => reason === 'declined';

const SHIFT_COLUMNS = [
  driver('driverName'),
  text('plate', ({ vehicles }) => vehicles.map(({ plate }) => plate).join(', ')),
  dateAndTime('startedAt'),
  dateAndTime('endedAt'),
  ...HOURS,
  decimal('drivenKm'),
  count('rides'),
  decimal('cardTotal'),
  count('declined', ({ lostRides }) => lostRides.filter(isDeclined).length),
  count('missed', ({ lostRides }) => lostRides.filter((ride) => !isDeclined(ride)).length),
  text('endedBy', ({ endedBy }, t) => endedBy && t(`workbook.endedBy.${endedBy}`)),
  text('corrected', ({ corrected }, t) => (corrected ? t('workbook.yes') : null)),
];

export const shiftsWorkbook = ({ shifts, language }) =>
  workbookOf([{ name: 'shifts', columns: SHIFT_COLUMNS, rows: JSON.parse(shifts) }], language);

export const monthWorkbook = ({ days, drivers, vehicles, language }) =>
  workbookOf(
    [
      { name: 'days', rows: days, columns: [date('day'), ...TAKINGS] },
      {
        name: 'drivers',
        rows: drivers,
        columns: [driver('fullName'), count('shifts'), ...HOURS, decimal('drivenKm'), ...TAKINGS],
      },
      {
        name: 'vehicles',
        rows: vehicles,
        columns: [text('plate'), longText('model'), decimal('drivenKm'), ...TAKINGS],
      },
    ],
    language,
  );
