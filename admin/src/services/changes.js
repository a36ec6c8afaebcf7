import { toast } from 'react-hot-toast/headless';
import { PAGE_DATA, queryClient } from './queryClient.js';

/**
 * Waits for a change, refreshes what is on screen, and says that it is done. A refusal refreshes
 * too, since it often means that someone else got there first.
 */
export async function save(request, doneMessage) {
  const refresh = () => queryClient.invalidateQueries(PAGE_DATA);
  try {
    await request;
  } catch (error) {
    refresh();
    throw error;
  }
  await refresh();
  toast.success(doneMessage);
}

export const toastFailure = (error) => toast.error(error.message);

/** For a change made with one click, which has no form to show a refusal in. */
export const saveAtOnce = (request, doneMessage) => save(request, doneMessage).catch(toastFailure);
