import { may } from '@tyari/common/access.js';
import { useUser } from './useSession.js';

/** Whether the person at the desk holds a permission of common/access.js. */
export const useMay = (permission) => may(useUser(), permission);

/** Leaves out the items that are false, or that `needs` a permission which this person lacks. */
export function usePermitted(items) {
  const user = useUser();
  return items.filter((item) => item && may(user, item.needs ?? 'read'));
}
