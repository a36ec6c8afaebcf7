import { useEffect } from 'react';
import { useShift } from './useShift.js';

/** Why a change of pause failed, until the shift shows that only its reply was lost. */
export function usePauseError({ error, variables, reset }) {
  const pause = useShift().data?.pause;
  const wentThrough = Boolean(error) && variables.pause === pause;

  useEffect(() => {
    if (wentThrough) reset();
  }, [wentThrough, reset]);

  return wentThrough ? null : error;
}
