import { useMay } from './useMay.js';
import { KEPT_FRESH, useServerData } from './useServerData.js';

// Alerts make a sound, and their count is in the tab's title, so they stay fresh behind other tabs.
const EVEN_WHEN_HIDDEN = {
  ...KEPT_FRESH,
  meta: { ...KEPT_FRESH.meta, evenWhenHidden: true },
  refetchIntervalInBackground: true,
};

export const useAlerts = () =>
  useServerData('/ops/alerts', {}, { ...EVEN_WHEN_HIDDEN, enabled: useMay('dispatch') });

export const useAlarms = () =>
  useAlerts().data?.alerts.filter(({ kind }) => kind === 'alarm') ?? [];
