import { localDay } from '@tyari/common/cityTime.js';
import { formatTime } from '@tyari/common/format.js';
import { stringify } from 'csv-stringify';

const CHARGES = {
  taken: 'Card payment',
  unresolved: 'Charged on a cancelled ride',
  settled: 'Charged on a cancelled ride and settled',
  refunded: 'Charged on a cancelled ride and refunded',
};
const OTHER_ENTRIES = { refund: 'Refund', unpaid: 'Unpaid ride' };

const amountIf = (kind) => (entry) => (entry.kind === kind ? entry.amount : null);

const COLUMNS = {
  Date: ({ at }) => localDay(at),
  Time: ({ at }) => formatTime(at),
  Driver: ({ driverName }) => driverName ?? 'Erased',
  Plate: ({ plate }) => plate,
  Entry: ({ kind, state }) => OTHER_ENTRIES[kind] ?? CHARGES[state],
  Receipt: ({ receiptNumber }) => receiptNumber,
  // Without the sign, a spreadsheet would turn 0042 into 42.
  'Approval reference': ({ approvalRef }) => approvalRef && `#${approvalRef}`,
  'Charged (USD)': amountIf('charge'),
  'Refunded (USD)': amountIf('refund'),
  'Unpaid (USD)': amountIf('unpaid'),
  Ride: ({ rideId }) => rideId,
};

async function* toRows(entries) {
  for await (const entry of entries) yield Object.values(COLUMNS).map((cell) => cell(entry));
}

/** The pipeline stages that turn entries into CSV. The BOM makes Excel read accents rightly. */
export const dayCloseCsv = () => [
  toRows,
  stringify({
    header: true,
    columns: Object.keys(COLUMNS),
    bom: true,
    record_delimiter: 'windows',
    escape_formulas: true,
  }),
];
