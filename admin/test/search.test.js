import { matchesSearch } from '../src/utils/search.js';

test.each([
  ['', true],
  ['  JANSEN mr ', true],
  ['400-100 jansen', true],
  ['00597 400100', true],
  ['00 597 400 100', true],
  ['jansen 741', false],
])('searching a list for "%s" finds Mr Jansen: %s', (typed, isFound) => {
  expect(matchesSearch('Mr Jansen +597400100', typed)).toBe(isFound);
});
