import { useEffect, useRef } from 'react';
import { isUrgent, keyOf } from '../components/live/alertKinds.js';
import { isSoundOn, playChime, startSiren } from '../services/sound.js';
import { useAlarms, useAlerts } from './useAlerts.js';

/** A siren while an alarm is untaken, and a chime when another urgent alert appears. */
export function useAlertSounds() {
  const alerts = useAlerts().data?.alerts;
  const isUntaken = useAlarms().some(({ takenAt }) => !takenAt);
  const known = useRef(null);

  useEffect(() => (isUntaken ? startSiren() : undefined), [isUntaken]);

  useEffect(() => {
    if (!alerts) return;
    const keys = alerts.filter(isUrgent).map(keyOf);
    const hasNew = known.current && keys.some((key) => !known.current.has(key));
    // A blocked chime would play when sound comes on, however much later.
    if (hasNew && isSoundOn()) playChime();
    known.current = new Set(keys);
  }, [alerts]);
}
