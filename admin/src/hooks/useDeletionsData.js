import { usePagedList } from './usePagedList.js';

export const useDeletionsData = () => usePagedList('/ops/deletions', 'deletions');
