import { buffer } from 'node:stream/consumers';
import { PALETTE } from '@tyari/common/palette.js';
import PDFDocument from 'pdfkit';
import { layOutText } from './text.js';

const colours = PALETTE.light;
const MARGIN = 32;
const HEADER_HEIGHT = 68;
const LABEL_WIDTH = 130;

/** An A5 page under Tyari's header, filled from top to bottom. */
export function openSheet({ title, language, info }) {
  const pdf = new PDFDocument({ size: 'A5', margin: 0, font: null, lang: language, info });
  const [left, right] = [MARGIN, pdf.page.width - MARGIN];
  let top = HEADER_HEIGHT + 20;
  const layOut = (text, style) => layOutText(pdf, text, { left, right, ...style });

  /** Draws texts side by side, on a new page if this one has no room for them. */
  function place(texts, gap) {
    const height = Math.max(...texts.map((text) => text.height));
    if (top + height > pdf.page.height - MARGIN) {
      pdf.addPage();
      top = MARGIN;
    }
    for (const text of texts) text.draw(top);
    top += height + gap;
  }

  pdf.rect(0, 0, pdf.page.width, HEADER_HEIGHT).fill(colours.header);
  layOut('Tyari', { size: 24, weight: 'bold', colour: colours.onHeader }).draw(19);
  layOut(title, { size: 14, align: 'right', colour: colours.onHeader }).draw(28);

  return {
    line: (text, { size = 9, weight, colour = 'textMuted' } = {}) =>
      place([layOut(text, { size, weight, colour: colours[colour] })], 2),

    row(label, value, { size = 10, weight } = {}) {
      const middle = left + LABEL_WIDTH;
      const texts = [
        layOut(label, { size, weight, right: middle, colour: colours.textMuted }),
        layOut(value, { size, weight, left: middle, align: 'right', colour: colours.text }),
      ];
      place(texts, 4);
    },

    rule() {
      pdf.moveTo(left, top + 6).lineTo(right, top + 6);
      pdf.stroke(colours.border);
      top += 18;
    },

    finish() {
      pdf.end();
      return buffer(pdf);
    },
  };
}
