import { useMay } from './useMay.js';
import { KEPT_FRESH, useServerData } from './useServerData.js';

// The count is in the tab's title, so it has to stay true while another tab is in front.
export const useAlerts = () =>
  useServerData(
    '/ops/alerts',
    {},
    { ...KEPT_FRESH, refetchIntervalInBackground: true, enabled: useMay('dispatch') },
  );
