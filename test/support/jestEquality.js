import { isDate } from 'node:util/types';

// `toMatchObject` knows only a test file's own dates and arrays. One from jestEnvironment.js would
// pass as a plain object: a date would match anything, and an array any longer one.
expect.addEqualityTesters([
  function asOwnValue(actual, expected, testers) {
    if (isDate(expected) && !(expected instanceof Date)) {
      return this.equals(actual, new Date(expected), testers);
    }
    if (Array.isArray(expected) && !(expected instanceof Array)) {
      return this.equals(actual, [...expected], testers);
    }
  },
]);
