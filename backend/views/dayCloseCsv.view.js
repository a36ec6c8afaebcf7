import { localDay } from '@tyari/common/cityTime.js';
import { formatTime } from '@tyari/common/format.js';
import Big from 'big.js';
import { stringify } from 'csv-stringify/sync';

const ON_CANCELLED_RIDES = {
  unresolved: 'Charged on a cancelled ride',
  settled: 'Charged on a cancelled ride and settled',
  refunded: 'Charged on a cancelled ride and refunded',
};
const KINDS = {
  charge: 'Card payment',
  overcharge: 'Terminal charged more',
  undercharge: 'Terminal charged less',
  refund: 'Refund',
  reversal: 'Payment reversed',
  unpaid: 'Unpaid ride',
  waived: 'Waived fare',
};

const unlessZero = (amount) => (Big(amount).eq(0) ? null : Big(amount));

const COLUMNS = {
  Date: ({ at }) => localDay(at),
  Time: ({ at }) => formatTime(at),
  Driver: ({ driverName }) => driverName ?? 'Erased',
  Plate: ({ plate }) => plate,
  Entry: ({ kind, state, rideStatus }) =>
    (kind === 'charge' && rideStatus === 'cancelled' && ON_CANCELLED_RIDES[state]) || KINDS[kind],
  Receipt: ({ receiptNumber }) => receiptNumber,
  // Without the sign, a spreadsheet would turn 0042 into 42.
  'Approval reference': ({ approvalRef }) => approvalRef && `#${approvalRef}`,
  'Charged (USD)': ({ charged }) => unlessZero(charged),
  'Refunded (USD)': ({ refunded }) => unlessZero(refunded),
  'Unpaid (USD)': ({ kind, amount }) => (kind === 'unpaid' ? Big(amount) : null),
  Ride: ({ rideId }) => rideId,
};

const FORMAT = {
  record_delimiter: 'windows',
  escape_formulas: true,
  // An amount's minus sign starts no formula.
  cast: { object: (amount) => ({ value: amount.toFixed(2), escape_formulas: false }) },
};

const toRow = (entry) => Object.values(COLUMNS).map((cell) => cell(entry));
const toBytes = (rows, more) => Buffer.from(stringify(rows, { ...FORMAT, ...more }));

/** Each of `days` is its entries as JSON text. The BOM makes Excel read accents rightly. */
export const dayCloseCsv = ({ days }) =>
  Buffer.concat([
    toBytes([Object.keys(COLUMNS)], { bom: true }),
    ...days.map((day) => toBytes(JSON.parse(day).map(toRow))),
  ]);
