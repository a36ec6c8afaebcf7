import { SECOND } from '@tyari/common/limits.js';
import { useEffect, useState } from 'react';

const ARMED_AFTER_MS = SECOND;

/**
 * False for a moment after a control appears or its purpose changes, so that the second half of a
 * double tap can't hit whatever took the first button's place.
 */
export function useArmed(purpose) {
  const [armedFor, setArmedFor] = useState(null);

  useEffect(() => {
    const timer = setTimeout(() => setArmedFor(purpose), ARMED_AFTER_MS);
    return () => clearTimeout(timer);
  }, [purpose]);

  return armedFor === purpose;
}
