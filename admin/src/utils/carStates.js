import { PALETTE } from '@tyari/common/palette.js';
import { t } from '../services/i18n.js';

const { success, primary, warning, outline, danger } = PALETTE.light;

/** What a car on shift can be doing, with its pill's tone and its colour on the map. */
export const CAR_STATES = {
  free: { label: t('live.carState.free'), tone: 'success', colour: success },
  fetching: { label: t('live.carState.fetching'), tone: 'warning', colour: warning },
  carrying: { label: t('live.carState.carrying'), tone: 'primary', colour: primary },
  paused: { label: t('live.carState.paused'), tone: 'neutral', colour: outline },
  silent: { label: t('live.carState.silent'), tone: 'danger', colour: danger },
};

const RIDER_ON_BOARD = ['in_progress', 'awaiting_payment'];

export function carStateOf({ isSilent, rideStatus, pause, obstacle }) {
  if (isSilent) return 'silent';
  if (rideStatus) return RIDER_ON_BOARD.includes(rideStatus) ? 'carrying' : 'fetching';
  return pause || obstacle ? 'paused' : 'free';
}
