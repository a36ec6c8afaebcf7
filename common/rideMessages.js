import { mayTakeStep } from './rideStates.js';

export const CALL_ME = 'call_me';

/** The preset messages that fit a ride. A rider cannot ask for a call: drivers get no number. */
export function messageChoices(role, { status, workPhone, isForGuest }) {
  // No push or text reaches a landline's guest.
  if (isForGuest || !mayTakeStep(role, 'message', status)) return [];
  const arrived = status === 'arrived';
  const choices = {
    rider: ['coming_out', 'at_pickup', 'please_wait', arrived && 'cannot_find_car'],
    driver: [arrived ? 'cannot_find_you' : 'running_late', workPhone && CALL_ME],
  };
  return choices[role].filter(Boolean);
}
