import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { formatDateTime, formatKm, formatMoney } from '@tyari/common/format.js';
import { PALETTE } from '@tyari/common/palette.js';
import { placeLine } from '@tyari/common/places.js';
import PDFDocument from 'pdfkit';
import { translatorFor } from '../utils/translate.js';

const { resolve } = createRequire(import.meta.url);
const REGULAR = resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
const BOLD = resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');

const colours = PALETTE.light;
const MARGIN = 32;
const HEADER_HEIGHT = 68;
const LABEL_WIDTH = 130;

function drawHeader(pdf, title) {
  pdf.rect(0, 0, pdf.page.width, HEADER_HEIGHT).fill(colours.header);
  pdf.fillColor(colours.onHeader).font(BOLD, 24).text('Tyari', MARGIN, 20);
  pdf.font(REGULAR, 14).text(title, MARGIN, 28, { align: 'right' });
  pdf.y = HEADER_HEIGHT + 20;
}

function drawRow(pdf, label, value, { font = REGULAR, size = 10 } = {}) {
  const top = pdf.y;
  pdf
    .font(font, size)
    .fillColor(colours.textMuted)
    .text(label, MARGIN, top, { width: LABEL_WIDTH });
  pdf.fillColor(colours.text).text(value, MARGIN + LABEL_WIDTH, top, { align: 'right' });
  pdf.moveDown(0.45);
}

function drawRule(pdf) {
  const y = pdf.y + 6;
  pdf.moveTo(MARGIN, y).lineTo(pdf.page.width - MARGIN, y);
  pdf.stroke(colours.border);
  pdf.y = y + 12;
}

function drawNote(pdf, text, colour = colours.textMuted) {
  pdf.font(REGULAR, 9).fillColor(colour).text(text, MARGIN).moveDown(0.3);
}

/** Whatever erasure has removed is left out. */
export function receiptPdf({ ride, riderName, company }, language) {
  const t = translatorFor(language);
  const { receipt, vehicle } = ride;
  const pdf = new PDFDocument({
    size: 'A5',
    margin: MARGIN,
    font: REGULAR,
    lang: language,
    info: { Title: `${t('receipt.title')} ${receipt.number}`, Author: company.companyName },
  });

  drawHeader(pdf, t('receipt.title'));
  pdf.font(BOLD, 11).fillColor(colours.text).text(company.companyName, MARGIN).moveDown(0.2);
  if (company.companyAddress) drawNote(pdf, company.companyAddress);
  if (company.companyTaxNumber) {
    drawNote(pdf, t('receipt.taxNumber', { number: company.companyTaxNumber }));
  }

  drawRule(pdf);
  const facts = {
    'receipt.number': receipt.number,
    'receipt.paidAt': formatDateTime(receipt.paidAt, language),
    'receipt.rider': riderName,
    'ride.pickup': ride.pickup && placeLine(ride.pickup),
    'ride.destination': ride.dropoff && placeLine(ride.dropoff),
    'receipt.distance': formatKm(ride.distanceKm, language),
    'receipt.driver': ride.driver?.fullName,
    'receipt.car': `${vehicle.model}, ${vehicle.plate}`,
  };
  for (const [key, value] of Object.entries(facts)) if (value) drawRow(pdf, t(key), value);

  drawRule(pdf);
  for (const { code, amount } of receipt.lines) {
    drawRow(pdf, t(`ride.fare.${code}`), formatMoney(amount, language));
  }
  drawRule(pdf);
  drawRow(pdf, t('ride.fare.total'), formatMoney(receipt.total, language), {
    font: BOLD,
    size: 15,
  });
  drawNote(pdf, t('ride.paidByCard'), colours.successText);
  drawNote(pdf, t('receipt.footer'));

  pdf.end();
  return buffer(pdf);
}
