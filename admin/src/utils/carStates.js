import { PALETTE } from '@tyari/common/palette.js';

const { success, primary, warning, outline, danger } = PALETTE.light;

/** What a car on shift can be doing, with its pill's tone and its colour on the map. */
export const CAR_STATES = {
  free: { label: 'Free', tone: 'success', colour: success },
  fetching: { label: 'To pickup', tone: 'warning', colour: warning },
  carrying: { label: 'With rider', tone: 'primary', colour: primary },
  paused: { label: 'Paused', tone: 'neutral', colour: outline },
  silent: { label: 'Silent', tone: 'danger', colour: danger },
};

export const PAUSE_LABELS = {
  break: 'On break',
  charging: 'Charging',
  unanswered: 'Not answering',
};

const RIDER_ON_BOARD = ['in_progress', 'awaiting_payment'];

export function carStateOf({ isSilent, rideStatus, pause }) {
  if (isSilent) return 'silent';
  if (rideStatus) return RIDER_ON_BOARD.includes(rideStatus) ? 'carrying' : 'fetching';
  return pause ? 'paused' : 'free';
}
