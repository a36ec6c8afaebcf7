import { useServerData } from './useServerData.js';

/** The options of a drop-down of `drivers`, `vehicles` or `accounts`, once they have loaded. */
export const useChoices = (kind) => useServerData(`/ops/choices/${kind}`).data?.choices;
