import { MINUTE } from '@tyari/common/limits.js';
import { bookableTimes } from '@tyari/common/reservations.js';
import { useState } from 'react';
import { useClock } from '../../../hooks/useClock.js';
import { closestOf } from '../reservations/timeChoices.js';

/** The state of a TimePicker. `pickupAt` is always a time that can be asked for. */
export function useTimePicker(initial) {
  const times = bookableTimes(useClock((now) => now - (now % MINUTE)));
  const [wanted, choose] = useState(initial ?? times[0]);
  const chosen = closestOf(times, new Date(wanted).getTime());
  return { times, chosen, choose, pickupAt: new Date(chosen).toISOString() };
}
