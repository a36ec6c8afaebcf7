import { LARGEST_UPLOAD_MB, MAX_LENGTH } from '@tyari/common/limits.js';
import { isMatch } from 'date-fns/isMatch';
import express from 'express';
import Joi from 'joi';
import { validate } from '../../middlewares/validate.middleware.js';
import { parsePhone } from '../../utils/phone.js';
import { Refusal } from '../../utils/refusal.js';
import { id, line, phone } from '../fields.js';

const LONGEST_CURSOR = 1000;

/** For a change: a field that is left out stays as it is, and a null or blank one is emptied. */
export const clearable = (schema) => Joi.alternatives(schema.empty(['', null]).default(null));

export const oneOf = (...values) =>
  Joi.string()
    .empty('')
    .valid(...values);
export const optionalId = id.empty('');
// Numbers are stored as +597…, which people also dial as 00597….
export const search = line(MAX_LENGTH.search).replace(/^00 ?597/, '+597');
export const cursor = Joi.string().empty('').max(LONGEST_CURSOR);

export const day = Joi.string()
  .trim()
  .empty('')
  .custom((text, helpers) =>
    /^(19|20)\d\d-\d\d-\d\d$/.test(text) && isMatch(text, 'yyyy-MM-dd')
      ? text
      : helpers.message('{#label} must be a date such as 2027-01-31'),
  );

export const days = { from: day, to: day };

/** A number to call, so a landline will do. */
export const callableNumber = phone
  .custom((text) => parsePhone(text).number)
  .message('no such phone number exists');

/** Checks a call about the record that `:id` names. */
export const one = (body = {}) => validate({ params: { id }, body });

/** Takes the body as a file, and leaves its bytes in `req.input.file`. */
export const upload = [
  express.raw({ type: () => true, limit: `${LARGEST_UPLOAD_MB}mb` }),
  (req, res, next) => {
    if (!Buffer.isBuffer(req.body)) {
      const problem = 'send the file itself, as application/octet-stream';
      throw new Refusal('invalid_input', { field: 'body', problem });
    }
    req.input = { ...req.input, file: req.body };
    next();
  },
];
