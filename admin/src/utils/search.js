import { lettersAndDigits } from '@tyari/common/text.js';

/** Whether `text` holds every word typed, in any order. A number may start with 00 for its plus. */
export const matchesSearch = (text, typed) =>
  typed
    .replace(/(^|\s)00(?=\s?\d{2})/, '$1')
    .split(/\s/)
    .filter(Boolean)
    .every((word) => lettersAndDigits(text).includes(lettersAndDigits(word)));
