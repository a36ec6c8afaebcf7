import { readdirSync, readFileSync } from 'node:fs';
import { createI18n } from '@tyari/common/i18n.js';

const SOURCE = new URL('../src/', import.meta.url);
const filesIn = (folder) => readdirSync(new URL(folder, SOURCE), { recursive: true });

async function wordsOf(language) {
  const sections = filesIn(`locales/${language}`).map(async (file) => [
    file.replace('.js', ''),
    (await import(`../src/locales/${language}/${file}`)).default,
  ]);
  return Object.fromEntries(await Promise.all(sections));
}

/** The same tree of keys, with each sentence reduced to its placeholders. */
const placeholdersOf = (words) =>
  typeof words === 'string'
    ? (words.match(/{{.*?}}/g) ?? []).sort()
    : Object.fromEntries(Object.entries(words).map(([key, each]) => [key, placeholdersOf(each)]));

const [en, nl] = await Promise.all(['en', 'nl'].map(wordsOf));

test('English and Dutch have the same files, keys and placeholders', () => {
  expect(placeholdersOf(nl)).toEqual(placeholdersOf(en));
});

test('every key that the admin asks for exists', () => {
  const i18n = createI18n({ en, nl });
  // Of a computed key, such as `log.action.${action}`, the fixed part is checked.
  const keys = filesIn('.')
    .filter((file) => /\.jsx?$/.test(file))
    .flatMap((file) => [
      ...readFileSync(new URL(file, SOURCE), 'utf8').matchAll(/\bt\(\s*['`]([\w.]*\w)/g),
    ])
    .map(([, key]) => key);

  expect(keys).toContain('drivers.title');
  expect(keys.filter((key) => !i18n.exists(key, { count: 2 }))).toEqual([]);
});
