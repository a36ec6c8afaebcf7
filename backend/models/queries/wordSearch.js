import { foldAccents } from '@tyari/common/text.js';

const LAST_LATIN_LETTER = 0x1eff;
const SPACING = '[^[:alnum:]]*';

/** Each of a to z with all its capitals and accents. */
const FORMS = {};
for (let code = 0; code <= LAST_LATIN_LETTER; code++) {
  const letter = String.fromCharCode(code);
  const plain = foldAccents(letter);
  if (/^[a-z]$/.test(plain)) FORMS[plain] = (FORMS[plain] ?? '') + letter;
}

const patternOf = (word) =>
  (word.match(/[\p{L}\p{N}]/gu) ?? [])
    .map((letter) => `[${FORMS[foldAccents(letter)] ?? letter}]`)
    .join(SPACING);

/**
 * A pattern for each word of `q`, whatever the case, accents, spacing or punctuation. Tidying the
 * text of every row instead would take three times as long.
 */
export const wordPatterns = (q) => q.split(' ').map(patternOf);

/** A condition: each of `$wordPatterns` stands somewhere in the columns. */
export const matchesSearch = (...columns) => `concat(${columns}) ~* ALL ($wordPatterns)`;
