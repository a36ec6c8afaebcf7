import Big from 'big.js';
import { dateAndTime, decimal, longText, text, workbookOf } from './workbook.js';

const unlessZero = (name) => decimal(name, (entry) => Number(entry[name]) || null);
const amountOf = (name) => decimal(name, ({ kind, amount }) => (kind === name ? amount : null));

const COLUMNS = [
  dateAndTime('at'),
  longText('driver', ({ driverName }, t) => driverName ?? t('workbook.erased')),
  text('plate'),
  longText('entry', ({ kind }, t) => t(`workbook.entry.${kind}`)),
  unlessZero('charged'),
  unlessZero('refunded'),
  decimal('net', ({ charged, refunded }) => Big(charged).minus(refunded)),
  amountOf('unpaid'),
  amountOf('waived'),
  text('receiptNumber'),
  text('creditNoteNumber'),
  text('approvalRef'),
  longText('reason'),
  longText('rideId'),
];

export const dayCloseWorkbook = ({ days, language }) =>
  workbookOf(
    [{ name: 'entries', columns: COLUMNS, rows: days.flatMap((day) => JSON.parse(day)) }],
    language,
  );
