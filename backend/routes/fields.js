import { LANGUAGES } from '@tyari/common/i18n.js';
import { parseAmount } from '@tyari/common/ledger.js';
import { MAX_LENGTH } from '@tyari/common/limits.js';
import { isMatch } from 'date-fns/isMatch';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import Joi from 'joi';
import { parsePhone } from '../utils/phone.js';

const LONGEST_CURSOR = 1000;

// PostgreSQL refuses a NUL, and direction overrides would garble the text around a name.
const UNPRINTABLE = /(?!\s)\p{Cc}|[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/gu;

const printable = (text) => text.toWellFormed().normalize().replace(UNPRINTABLE, '');

/** A string that is tidied before any rule sees it. Null and blank both mean "not given". */
const tidied = (tidy) =>
  Joi.extend({
    type: 'typed',
    base: Joi.string(),
    coerce: { from: 'string', method: (text) => ({ value: tidy(printable(text)) }) },
  })
    .typed()
    .empty(['', null]);

// Counts as people do, to whom an emoji is one character.
const atMost = (limit) => (text, helpers) =>
  [...text].length > limit ? helpers.error('string.max', { limit }) : text;

const oneLine = tidied((text) => text.replace(/\s+/g, ' ').trim());
const manyLines = tidied((text) => text.replace(/\r\n?/g, '\n').trim());
const ungrouped = tidied((text) => text.replace(/[\s-]/g, ''));

export const line = (limit) => oneLine.custom(atMost(limit));
export const paragraph = (limit) => manyLines.custom(atMost(limit));

export const digits = (count) =>
  ungrouped
    .pattern(new RegExp(`^\\d{${count}}$`))
    .message(`{#label} must be exactly ${count} digits`);

export const id = Joi.string()
  .lowercase()
  .pattern(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/)
  .message('{#label} must be a uuid');

export const phone = line(MAX_LENGTH.phone);
export const language = Joi.string().valid(...LANGUAGES);
export const lat = Joi.number().unsafe().min(-90).max(90);
export const lng = Joi.number().unsafe().min(-180).max(180);
export const point = Joi.object({ lat: lat.required(), lng: lng.required() });
export const place = point.keys({
  label: line(MAX_LENGTH.placeLabel).required(),
  detail: line(MAX_LENGTH.placeLabel),
});

/** In metres. Older apps send none, and a phone that does not know it may report -1. */
export const accuracy = Joi.number().unsafe().min(0).failover(0);

/** Where a driver's tap was made. A bad position is dropped, so that it can't cost the tap. */
export const tapPosition = { lat: lat.failover(null), lng: lng.failover(null), accuracy };

/** However wrong a phone's clock is, its request is taken. The services bound the age. */
export const ageMs = Joi.number().unsafe().empty(null);

export const amount = Joi.any()
  .empty(null)
  .custom(
    (typed, helpers) =>
      parseAmount(typed) ??
      helpers.message('{#label} must be an amount such as 12.06', { name: 'not_an_amount' }),
  );

/** For a change: a field that is left out stays as it is, and a null or blank one is emptied. */
export const clearable = (schema) => Joi.alternatives(schema.empty(['', null]).default(null));

export const oneOf = (...values) =>
  Joi.string()
    .empty('')
    .valid(...values);
export const optionalId = id.empty('');
// Numbers are stored as +597…, which people also dial as 00597….
export const searchWords = line(MAX_LENGTH.search).replace(/^00 ?597/, '+597');
export const cursor = Joi.string().empty('').max(LONGEST_CURSOR);

export const day = Joi.string()
  .trim()
  .empty('')
  .custom((text, helpers) =>
    /^(19|20)\d\d-\d\d-\d\d$/.test(text) && isMatch(text, 'yyyy-MM-dd')
      ? text
      : helpers.message('{#label} must be a date such as 2027-01-31', { name: 'not_a_date' }),
  );

export const days = { from: day, to: day };

export const month = Joi.string()
  .trim()
  .empty('')
  .pattern(/^(19|20)\d\d-(0[1-9]|1[0-2])$/, 'not_a_date')
  .message('{#label} must be a month such as 2027-01');

/** An ISO time with its zone. Without one it could be Paramaribo's or the server's. */
export const moment = Joi.string()
  .trim()
  .custom((text, helpers) =>
    /^\d{4}-.+T.+(Z|[+-]\d\d:?\d\d)$/.test(text) && isValid(parseISO(text))
      ? parseISO(text)
      : helpers.message('{#label} must be a time such as 2027-01-31T07:30-03:00', {
          name: 'not_a_moment',
        }),
  );

/** A number to call, so a landline will do. */
export const callableNumber = phone
  .custom((text) => parsePhone(text).number)
  .message('no such phone number exists');
