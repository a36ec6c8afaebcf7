// What the threads of utils/documents.js can make. Each function takes plain data and gives bytes.
export { dayCloseCsv } from './dayCloseCsv.view.js';
export { dayCloseWorkbook } from './dayCloseWorkbook.view.js';
export { creditNotePdf, receiptPdf } from './receiptPdf.view.js';
export { monthWorkbook, shiftsWorkbook } from './reportWorkbooks.view.js';
