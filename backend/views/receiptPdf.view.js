import { formatDateTime, formatKm, formatMoney } from '@tyari/common/format.js';
import { placeLine } from '@tyari/common/places.js';
import { translatorFor } from '../utils/translate.js';
import { openSheet } from './pdf/sheet.js';

const TOTAL = { size: 15, weight: 'bold' };

/** The issuer, the document's own facts and the trip. Whatever erasure has removed is left out. */
function openDocument(content, title, ownFacts) {
  const { number, issuer, issuedAt, pickup, dropoff, vehicle, language } = content;
  const t = translatorFor(language);
  // Dated by its issue, so that every print is the same file.
  const info = { Title: `${title} ${number}`, Author: issuer.name, CreationDate: issuedAt };
  const sheet = openSheet({ title, language, info });

  sheet.line(issuer.name, { size: 11, weight: 'bold', colour: 'text' });
  if (issuer.address) sheet.line(issuer.address);
  if (issuer.taxNumber) sheet.line(t('receipt.taxNumber', { number: issuer.taxNumber }));

  sheet.rule();
  const facts = {
    ...ownFacts,
    'receipt.rider': content.riderName,
    'ride.pickup': pickup && placeLine(pickup),
    'ride.destination': dropoff && placeLine(dropoff),
    'receipt.distance': formatKm(content.distanceKm, language),
    'receipt.driver': content.driverName,
    'receipt.car': `${vehicle.model}, ${vehicle.plate}`,
  };
  for (const [key, value] of Object.entries(facts)) if (value) sheet.row(t(key), value);
  sheet.rule();
  return sheet;
}

export function receiptPdf(receipt) {
  const { language } = receipt;
  const t = translatorFor(language);
  const sheet = openDocument(receipt, t('receipt.title'), {
    'receipt.number': receipt.number,
    'receipt.paidAt': formatDateTime(receipt.paidAt, language),
  });

  for (const { code, amount } of receipt.lines) {
    sheet.row(t(`ride.fare.${code}`), formatMoney(amount, language));
  }
  sheet.rule();
  sheet.row(t('ride.fare.total'), formatMoney(receipt.total, language), TOTAL);
  sheet.line(t('ride.paidByCard'), { colour: 'successText' });
  sheet.line(t('receipt.footer'));
  return sheet.finish();
}

export function creditNotePdf(note) {
  const { language } = note;
  const t = translatorFor(language);
  const sheet = openDocument(note, t('ride.creditNote.title'), {
    'ride.creditNote.number': note.number,
    'ride.creditNote.issuedAt': formatDateTime(note.issuedAt, language),
    'receipt.number': note.receiptNumber,
    'ride.creditNote.reason': note.reason,
  });

  sheet.row(t('ride.creditNote.credited'), formatMoney(note.amount, language), TOTAL);
  sheet.line(t(`ride.creditNote.kind.${note.kind}`), { colour: 'text' });
  sheet.line(t('receipt.footer'));
  return sheet.finish();
}
