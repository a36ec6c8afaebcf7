import { may } from '@tyari/common/access.js';
import { useSession } from './useSession.js';

// A page draws once more as its session ends.
export const useUser = () => useSession().data.user ?? {};

/** Whether the person at the desk holds a permission of common/access.js. */
export const useMay = (permission) => may(useUser(), permission);

/** Leaves out the items that are false, or that `needs` a permission which this person lacks. */
export function usePermitted(items) {
  const user = useUser();
  return items.filter((item) => item && may(user, item.needs ?? 'read'));
}
