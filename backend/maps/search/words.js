import { foldAccents } from '@tyari/common/text.js';

const setOf = (text) => new Set(text.split(' '));

/** Each spelling on the right reads as the word on the left, in names and in queries alike. */
const SPELLINGS = {
  straat: 'str street strati',
  laan: 'ln lane avenue',
  weg: 'wg road rd',
  plein: 'pln',
  verlengde: 'verl',
  nieuwe: 'nw nwe',
  commissaris: 'comm',
  president: 'pres',
  dr: 'dokter doctor',
  mr: 'meester',
  ir: 'ingenieur',
  prof: 'professor',
  mgr: 'monseigneur',
  mevr: 'mevrouw',
  zr: 'zuster',
  st: 'sint saint',
  en: 'and',
  center: 'centre',
  eerste: '1e 1ste',
  tweede: '2e 2de',
  derde: '3e 3de',
  vierde: '4e 4de',
};

const STANDARD_SPELLING = new Map(
  Object.entries(SPELLINGS).flatMap(([word, others]) =>
    others.split(' ').map((other) => [other, word]),
  ),
);

const ENDINGS = 'straat laan weg steeg plein gracht kade dam pad brug';
const TITLES = 'dr drs ds ing mr ir prof mgr mevr zr st sir';
const FILLERS = 'de den der het van en the of aan bij in at on naar nv paramaribo parbo suriname';
const LINKS = setOf('de der het van voor en the of for and');
const TITLE_WORDS = setOf(TITLES);
const MINOR_WORDS = setOf(`${ENDINGS} ${TITLES} ${FILLERS}`);

const STREET_COMPOUND = new RegExp(`^(.{2,})(${ENDINGS.replaceAll(' ', '|')})$`);
const PLACE_COMPOUND = /^(.{4,})(school|kerk|kliniek|centrum|kathedraal|park|bank|project)$/;

/** Dutch, Sranan and English write the same sounds differently: Boekoe and Buku, Tjon and Chon. */
const SOUNDS = [
  [/oe|ou/g, 'u'],
  [/tj|ty/g, 'ch'],
  [/dj|dy/g, 'j'],
  [/sch|sj|sy|sh|z|c(?=[eiy])/g, 's'],
  [/ch|gh/g, 'g'],
  [/e?ij|e[iy]|ie|[jy]/g, 'i'],
  [/qu/g, 'kw'],
  [/[cq]|kh/g, 'k'],
  [/x/g, 'ks'],
  [/ph|v/g, 'f'],
  [/dt|th/g, 't'],
  [/([bd])h/g, '$1'],
  [/(\D)\1+/g, '$1'],
];

/** Lower-case words without accents or punctuation, otherwise as typed. */
export const plainWords = (text) =>
  foldAccents(text.replace(/['‘’ʼ`´]/g, ''))
    .replaceAll('&', ' en ')
    .match(/[\p{L}\p{N}]+/gu) ?? [];

export const standardWord = (word) =>
  STANDARD_SPELLING.get(word) ??
  word.replace(/(?<=..)(str|pln|ln|wg)$/, (ending) => STANDARD_SPELLING.get(ending));

/** A name's words, with Dutch compounds taken apart: Keizerstraat gives keizer and straat. */
export const nameWords = (name) =>
  plainWords(name)
    .map(standardWord)
    .flatMap((word) => (STREET_COMPOUND.exec(word) ?? PLACE_COMPOUND.exec(word))?.slice(1) ?? word);

/** Equal for names that differ only in case, accents, spacing or abbreviations. */
export const nameKey = (name) => nameWords(name).join('');

/** Offices and schools go by their initials: BOG for the Bureau voor Openbare Gezondheidszorg. */
export function initialsOf(name) {
  const words = plainWords(name).filter((word) => !LINKS.has(word));
  return words.length >= 3 ? words.map(([first]) => first).join('') : null;
}

export const spellingsOf = (word) =>
  Object.hasOwn(SPELLINGS, word) ? SPELLINGS[word].split(' ') : [];

/** Initials, titles and the like, which people add or leave out at will. */
export const isMinorWord = (word) => MINOR_WORDS.has(word) || /^[a-z]$/.test(word);

export const withoutStreetEnding = (word) => STREET_COMPOUND.exec(word)?.[1];

export const soundOf = (word) =>
  SOUNDS.reduce((sound, [spelling, standard]) => sound.replace(spelling, standard), word);

/** Equal for names that sound alike, titles aside. */
export const soundKey = (name) =>
  soundOf(
    nameWords(name)
      .filter((word) => !TITLE_WORDS.has(word))
      .join(''),
  );
