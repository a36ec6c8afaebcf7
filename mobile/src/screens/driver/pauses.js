/** The pauses that a driver can choose. */
export const PAUSE_ICONS = { break: 'free-breakfast', charging: 'ev-station' };
