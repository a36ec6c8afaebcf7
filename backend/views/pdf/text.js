import { sumBy } from 'es-toolkit/math';
import { graphemesOf, runsOf } from './fonts.js';

// PDFKit wraps and aligns text in one font only, and a name may need three.

const LINE_HEIGHT = 1.35;

function drawRun(pdf, { text, features }, x, baseline) {
  // Devanagari's glyphs are not in the order of its letters, so copying needs the text itself.
  const isReordered = /\p{Script=Devanagari}/u.test(text);
  if (isReordered) pdf.markContent('Span', { actual: text });
  pdf.text(text, x, baseline, { features, lineBreak: false, baseline: 'alphabetic' });
  if (isReordered) pdf.endMarkedContent();
}

/** Breaks between words, and inside one that is too wide by itself, as Chinese text often is. */
function wrap(text, fits) {
  const pieces = text.split(/(?<= )/).flatMap((word) => (fits(word) ? word : graphemesOf(word)));
  const lines = [''];
  for (const piece of pieces) {
    if (fits(lines.at(-1) + piece)) lines.push(lines.pop() + piece);
    else lines.push(piece);
  }
  return lines;
}

/** Wraps text between `left` and `right`. Gives its `height`, and `draw(top)`. */
export function layOutText(pdf, text, { left, right, size, colour, weight = 'regular', align }) {
  const measure = (run) => ({
    ...run,
    width: pdf.font(run.font, size).widthOfString(run.text, { features: run.features }),
  });
  const measured = new Map();

  function runsIn(line) {
    if (!measured.has(line)) measured.set(line, runsOf(line.trim(), weight).map(measure));
    return measured.get(line);
  }

  const lineWidth = (line) => sumBy(runsIn(line), (run) => run.width);
  const fits = (line) => lineWidth(line) <= right - left;
  const lines = text.split('\n').flatMap((line) => (fits(line) ? line : wrap(line, fits)));

  function drawLine(line, baseline) {
    let x = align === 'right' ? right - lineWidth(line) : left;
    for (const run of runsIn(line)) {
      drawRun(pdf.font(run.font, size).fillColor(colour), run, x, baseline);
      x += run.width;
    }
  }

  const lineHeight = size * LINE_HEIGHT;
  return {
    height: lines.length * lineHeight,
    draw: (top) => lines.forEach((line, index) => drawLine(line, top + size + index * lineHeight)),
  };
}
