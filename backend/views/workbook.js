import { momentAt, wallClockAt } from '@tyari/common/cityTime.js';
import writeExcelFile from 'write-excel-file/node';
import { translatorFor } from '../utils/translate.js';

// A spreadsheet's times have no zone, so they are written as Paramaribo's clocks showed them.
const onTheClock = (moment) => new Date(+wallClockAt(moment));

/**
 * Gives a function that makes a column of one kind. A column's header is `workbook.column.<name>`,
 * and its value is the row's field of that name, unless `pick(row, t)` gives another.
 */
const columnOf =
  ({ type, format, width, convert = type }) =>
  (name, pick = (row) => row[name]) => ({ name, pick, type, format, width, convert });

// The reader's own settings choose the separators that these formats show.
export const text = columnOf({ type: String, format: '@', width: 12 });
export const longText = columnOf({ type: String, format: '@', width: 36 });
export const count = columnOf({ type: Number, format: '0', width: 8 });
export const decimal = columnOf({ type: Number, format: '#,##0.00', width: 12 });
export const hours = columnOf({
  type: Number,
  format: '0.00',
  width: 8,
  convert: (seconds) => seconds / 3600,
});
export const dateAndTime = columnOf({
  type: Date,
  format: 'dd-mm-yyyy hh:mm',
  width: 17,
  convert: onTheClock,
});
export const date = columnOf({
  type: Date,
  format: 'dd-mm-yyyy',
  width: 12,
  convert: (day) => onTheClock(momentAt(day)),
});

/** The bytes of an .xlsx file. A sheet is `{ name, columns, rows }`, titled `workbook.sheet.<name>`. */
export function workbookOf(sheets, language) {
  const t = translatorFor(language);
  const headerOf = ({ name }) => t(`workbook.column.${name}`);

  const headerCell = (column) => ({
    value: headerOf(column),
    fontWeight: 'bold',
    align: column.type === String ? 'left' : 'right',
  });

  function cellOf(row, { pick, type, format, convert }) {
    const value = pick(row, t) ?? null;
    return value === null ? null : { type, format, value: convert(value) };
  }

  return writeExcelFile(
    sheets.map(({ name, columns, rows }) => ({
      sheet: t(`workbook.sheet.${name}`),
      stickyRowsCount: 1,
      columns: columns.map((each) => ({ width: Math.max(each.width, headerOf(each).length + 3) })),
      data: [
        columns.map(headerCell),
        ...rows.map((row) => columns.map((column) => cellOf(row, column))),
      ],
    })),
  ).toBuffer();
}
