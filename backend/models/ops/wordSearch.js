const LAST_LATIN_LETTER = 0x1eff;
const SPACING = '[^[:alnum:]]*';

const plain = (letter) => letter.normalize('NFD')[0].toLowerCase();

/** Each of a to z with all its capitals and accents. */
const FORMS = {};
for (let code = 0; code <= LAST_LATIN_LETTER; code++) {
  const letter = String.fromCharCode(code);
  if (/[a-z]/.test(plain(letter))) FORMS[plain(letter)] = (FORMS[plain(letter)] ?? '') + letter;
}

const patternOf = (word) =>
  (word.match(/[\p{L}\p{N}]/gu) ?? [])
    .map((letter) => `[${FORMS[plain(letter)] ?? letter}]`)
    .join(SPACING);

/**
 * A pattern for each word of `q`, whatever the case, accents, spacing or punctuation. Tidying the
 * text of every row instead would take three times as long.
 */
export const wordPatterns = (q) => q.split(' ').map(patternOf);

/** A condition: each of `$wordPatterns` stands somewhere in the columns. */
export const matchesSearch = (...columns) => `concat(${columns}) ~* ALL ($wordPatterns)`;
