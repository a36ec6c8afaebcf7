import { LARGEST_UPLOAD_MB } from '@tyari/common/limits.js';
import express from 'express';
import Joi from 'joi';
import { id } from '../routes/fields.js';
import { Refusal } from '../utils/refusal.js';

const PREFERENCES = { stripUnknown: true, errors: { wrap: { label: false } } };

/**
 * Checks `params`, `query`, `headers` and `body`, each against a Joi schema or a plain object of them, and
 * leaves the cleaned values together in `req.input`.
 */
export function validate(schemas) {
  const checks = Object.entries(schemas).map(([part, schema]) => [
    part,
    Joi.compile(schema).label(part).prefs(PREFERENCES),
  ]);

  return (req, res, next) => {
    req.input = {};
    for (const [part, schema] of checks) {
      const { value, error } = schema.validate(req[part] ?? {});
      if (error) {
        const [{ path, message }] = error.details;
        throw new Refusal('invalid_input', { field: path.join('.'), problem: message });
      }
      Object.assign(req.input, value);
    }
    next();
  };
}

/** For a call about the record that `:id` names. */
export const validateById = (body = {}) => validate({ params: { id }, body });

/** For a call that changes the ride that `:id` names, and that may be repeated with the same key. */
export const validateCommand = (body = {}) =>
  validate({ params: { id }, headers: { 'idempotency-key': id }, body });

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
