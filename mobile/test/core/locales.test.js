import { readdirSync } from 'node:fs';
import path from 'node:path';

const LOCALES = path.join(path.dirname(require.resolve('@tyari/common/package.json')), 'locales');

const flatten = (words, prefix = '') =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const keysOf = (sentences) => sentences.map(([key]) => key).sort();
const blanksOf = (sentences) =>
  sentences.flatMap(([key, sentence]) =>
    (sentence.match(/{{.*?}}/g) ?? []).map((blank) => key + blank),
  );

test.each(readdirSync(path.join(LOCALES, 'en')))(
  '%s has the same keys in Dutch, and no blank that goes unfilled',
  (file) => {
    const [en, nl] = ['en', 'nl'].map((language) =>
      flatten(require(path.join(LOCALES, language, file)).default),
    );
    expect(keysOf(nl)).toEqual(keysOf(en));
    expect(blanksOf(en)).toEqual(expect.arrayContaining(blanksOf(nl)));
  },
);

test.each([
  ['bon', /kwitantie/i],
  ['terminal', /betaalautomaat/i],
  ['terminalbon', /\bslip\b/i],
  ['autorisatiecode', /goedkeuringscode/i],
  ['opgeslagen plek', /opgeslagen adres/i],
])('Dutch has no second word for "%s"', (_, other) => {
  const sentences = readdirSync(path.join(LOCALES, 'nl')).flatMap((file) =>
    flatten(require(path.join(LOCALES, 'nl', file)).default),
  );
  expect(sentences.filter(([, sentence]) => other.test(sentence))).toEqual([]);
});
