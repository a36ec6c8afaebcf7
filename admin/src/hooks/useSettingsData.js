import { usePagedList } from './usePagedList.js';
import { useServerData } from './useServerData.js';

export const useSettingsData = () => ({
  settingsQuery: useServerData('/ops/settings'),
  pickupTimesQuery: useServerData('/ops/pickup-times'),
  accounts: usePagedList('/ops/accounts', 'accounts'),
});
