import { createRequire } from 'node:module';
import { openSync } from 'fontkit';

const { resolve } = createRequire(import.meta.url);
const segmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });

export const graphemesOf = (text) => Array.from(segmenter.segment(text), ({ segment }) => segment);

/** Opening a font costs more than a whole receipt, so each is opened once, when first needed. */
function fontFile(path, features) {
  let opened;
  return () => (opened ??= { font: openSync(resolve(`@expo-google-fonts/${path}.ttf`)), features });
}

// Inter's optional glyph swaps take two thirds of the time to set a line.
const NO_SWAPS = { calt: false, ccmp: false };

const FALLBACKS = [
  fontFile('noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular'),
  fontFile('noto-sans-sc/400Regular/NotoSansSC_400Regular'),
];

const FONTS = {
  regular: [fontFile('inter/400Regular/Inter_400Regular', NO_SWAPS), ...FALLBACKS],
  bold: [fontFile('inter/700Bold/Inter_700Bold', NO_SWAPS), ...FALLBACKS],
};

function fontFor(grapheme, weight) {
  const drawn = [...grapheme.replace(/\p{Default_Ignorable_Code_Point}/gu, '')];
  const hasAll = (open) =>
    drawn.every((each) => open().font.hasGlyphForCodePoint(each.codePointAt(0)));
  return FONTS[weight].find(hasAll)?.();
}

/** Splits a text into `{ font, features, text }` runs. What no font has is left out. */
export function runsOf(text, weight) {
  const runs = [];
  for (const grapheme of graphemesOf(text)) {
    const last = runs.at(-1);
    const found = (grapheme === ' ' && last) || fontFor(grapheme, weight);
    if (!found) continue;
    if (found.font === last?.font) last.text += grapheme;
    else runs.push({ ...found, text: grapheme });
  }
  return runs;
}
