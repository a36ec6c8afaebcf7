import Joi from 'joi';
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
