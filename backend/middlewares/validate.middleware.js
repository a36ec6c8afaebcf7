import { LARGEST_UPLOAD_MB } from '@tyari/common/limits.js';
import express from 'express';
import Joi from 'joi';
import { id, tapPosition } from '../routes/fields.js';
import { nestsTooDeep } from '../utils/nesting.js';
import { Refusal } from '../utils/refusal.js';

const LARGEST_JSON_BODY = '100kb';
const PREFERENCES = { stripUnknown: true, errors: { wrap: { label: false } } };

const PROBLEMS = {
  'any.required': 'required',
  'string.empty': 'required',
  'string.max': 'too_long',
  'number.min': 'too_low',
  'number.max': 'too_high',
};

/**
 * A rule of our own gives its `problem` as its name, or as the code of the refusal that it throws.
 * `hint` is Joi's English, for whoever writes a program against the API. No screen shows it.
 */
const refusalOf = ({ path, type, context, message }) =>
  new Refusal('invalid_input', {
    field: path.join('.'),
    problem: context.name ?? context.error?.code ?? PROBLEMS[type],
    limit: context.limit,
    hint: message,
  });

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
      if (error) throw refusalOf(error.details[0]);
      Object.assign(req.input, value);
    }
    next();
  };
}

/** For a call about the record that `:id` names. */
export const validateById = (body = {}) => validate({ params: { id }, body });

/** For a call that adds a record, and that may be repeated with the same key. */
export const validateCreate = (body) => validate({ headers: { 'idempotency-key': id }, body });

/** For a call that changes the ride that `:id` names, and that may be repeated with the same key. */
export const validateCommand = (body = {}) =>
  validate({
    params: { id },
    headers: { 'idempotency-key': id },
    body: Joi.object(tapPosition).concat(Joi.compile(body)),
  });

export const readJson = [
  express.json({ limit: LARGEST_JSON_BODY }),
  (req, res, next) => {
    if (nestsTooDeep(req.body)) throw new Refusal('invalid_input', { problem: 'unreadable' });
    next();
  },
];

/** Takes the body as a file, and leaves its bytes in `req.input.file`. */
export const upload = [
  express.raw({ type: () => true, limit: `${LARGEST_UPLOAD_MB}mb` }),
  (req, res, next) => {
    if (!Buffer.isBuffer(req.body)) {
      throw new Refusal('invalid_input', { field: 'body', problem: 'not_a_file' });
    }
    req.input = { ...req.input, file: req.body };
    next();
  },
];
