import { LONGEST_SHIFT_HOURS } from '@tyari/common/limits.js';
import Joi from 'joi';
import { validate, validateById } from '../middlewares/validate.middleware.js';
import { cursor, days, language, moment, optionalId } from './fields.js';

const filters = { ...days, driverId: optionalId };
const page = { ...filters, cursor };
const download = { ...filters, language };

const correction = {
  startedAt: moment,
  endedAt: moment,
  breakMinutes: Joi.number()
    .integer()
    .min(0)
    .max(LONGEST_SHIFT_HOURS * 60),
};

export function addTimesheetRoutes(router, allow, timesheets) {
  const drivers = allow.roles('driver');

  router.get('/driver/shifts', drivers, validate({ query: { cursor } }), timesheets.listOwn);
  router.get('/ops/shifts', allow.ops('books'), validate({ query: page }), timesheets.list);
  router.get(
    '/ops/shifts.xlsx',
    allow.ops('books'),
    validate({ query: download }),
    timesheets.exportWorkbook,
  );
  router.patch(
    '/ops/shifts/:id',
    allow.ops('manage'),
    validateById(correction),
    timesheets.correct,
  );
}
