import { useServerData } from './useServerData.js';

export const useAreasData = () => useServerData('/ops/areas');
