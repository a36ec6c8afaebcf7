import { CAR_STALE_AFTER_MS } from '@tyari/common/limits.js';
import { useEffect, useState } from 'react';
import { useClock } from '../../../../hooks/useClock.js';
import { useServices } from '../../../../hooks/useServices.js';

/** The time to go that the rider is being shown, while it is fresh. */
export function useEtaSeconds() {
  const { realtime } = useServices();
  const [report, setReport] = useState(null);
  useEffect(() => realtime.on('driver.location', setReport), [realtime]);
  return useClock((now) =>
    report && now - new Date(report.recordedAt) < CAR_STALE_AFTER_MS ? report.etaSeconds : null,
  );
}
