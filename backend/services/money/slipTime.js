import { startOfMinute } from 'date-fns/startOfMinute';
import { Refusal } from '../../utils/refusal.js';

/**
 * A time that ops read from a slip decides the money's day, so it is kept as typed or refused, and
 * never moved. Slips show whole minutes.
 */
export function checkSlipTime(slipAt, { now, earliest, tooEarly }) {
  if (slipAt >= startOfMinute(earliest) && slipAt <= now) return slipAt;
  const problem = slipAt > now ? 'slip_in_future' : tooEarly;
  throw new Refusal('invalid_input', { field: 'slipAt', problem });
}
