import { parseArgs } from 'node:util';
import { localDay, momentAt } from '@tyari/common/cityTime.js';
import Joi from 'joi';
import { SetupError } from '../../backend/utils/setupError.js';
import { LOADS, SHAPES } from './inventedDemand.js';

const MOST_CARS = 500;
const STEPS_IN_A_RANGE = 4;

const USAGE = `Usage: npm run simulate -- [options]

  --cars 25         A fleet size, a list (15,20,25) or a range (15-35)
  --day 2027-01-08  Replay that day's bookings from DATABASE_URL, in place of invented ones
  --load day        Invented demand: ${Object.keys(LOADS).join(', ')}
  --shape mixed     Where it comes from: ${Object.keys(SHAPES).join(', ')}
  --scale 1         Multiplies the invented bookings
  --hours 24        Stops inventing them after so many hours
  --ahead 0.2       The share booked ahead in a second table; 0 leaves it out
  --no-history      The planner knows only the map, as on day one
  --on-server       Also play the bookings on a real server; slow, and needs PostgreSQL
  --runs 1          How many days to play and add up
  --seed 1          Another seed gives other days`;

function fleetSizesIn(text) {
  const [, from, to] = text.match(/^(\d+)\s*(?:-|–|\.\.)\s*(\d+)$/)?.map(Number) ?? [];
  const sizeAt = (_, step) => Math.round(from + ((to - from) * step) / STEPS_IN_A_RANGE);
  const sizes = to
    ? Array.from({ length: STEPS_IN_A_RANGE + 1 }, sizeAt)
    : text.split(/[\s,]+/).filter(Boolean);
  const size = Joi.number().integer().min(1).max(MOST_CARS);
  return [...new Set(Joi.attempt(sizes, Joi.array().items(size).min(1)))];
}

const keyOf = (choices) =>
  Joi.string()
    .lowercase()
    .valid(...Object.keys(choices));

const OPTIONS = {
  cars: Joi.string()
    .trim()
    .custom(fleetSizesIn)
    .default([25])
    .messages({ '*': `{#label} must be sizes from 1 to ${MOST_CARS}` }),
  day: Joi.string()
    .custom((day) => Joi.attempt(day, Joi.valid(localDay(momentAt(day)))))
    .messages({ '*': '{#label} must be a date such as 2027-01-08' }),
  load: keyOf(LOADS).default('day'),
  shape: keyOf(SHAPES).default('mixed'),
  scale: Joi.number().min(0.1).max(20).default(1),
  hours: Joi.number().integer().min(1),
  ahead: Joi.number().min(0).max(1).default(0.2),
  'no-history': Joi.boolean(),
  'on-server': Joi.boolean(),
  runs: Joi.number().integer().min(1).max(1000).default(1),
  seed: Joi.number().integer().min(1).default(1),
};
const ONLY_FOR_INVENTED = ['load', 'shape', 'scale', 'hours', 'no-history', 'on-server'];

export function readOptions(args) {
  const options = Object.fromEntries(
    Object.entries(OPTIONS).map(([name, { type }]) => [
      name,
      { type: type === 'boolean' ? type : 'string' },
    ]),
  );
  try {
    const { values } = parseArgs({ args, options });
    const clash = values.day && ONLY_FOR_INVENTED.find((name) => name in values);
    if (clash) throw new Error(`"${clash}" is for invented demand, so it can't go with "day"`);
    const { value, error } = Joi.object(OPTIONS).validate(values);
    if (error) throw error;
    return value;
  } catch (cause) {
    throw new SetupError(`${cause.message}\n\n${USAGE}`, { cause });
  }
}
