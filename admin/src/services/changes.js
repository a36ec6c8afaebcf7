import { toast } from 'react-hot-toast/headless';
import { http } from './http.js';
import { t } from './i18n.js';
import { PAGE_DATA, queryClient } from './queryClient.js';

// A message is its own id, so that it never shows twice at once.
export const toastDone = (message) => toast.success(message, { id: message });
export const toastWarning = (message) => toast(message, { id: message });
export const toastFailure = ({ message, isUnanswered }) =>
  toast.error(isUnanswered ? t('form.unanswered') : message, { id: message });

/**
 * Waits for a change, refreshes what is on screen, says that it is done and gives the reply. A
 * refusal refreshes too, since it often means that someone else got there first.
 */
export async function save(request, doneMessage) {
  const refresh = () => queryClient.invalidateQueries(PAGE_DATA);
  const reply = await request.catch((error) => {
    refresh();
    throw error;
  });
  await refresh();
  if (doneMessage) toastDone(doneMessage);
  return reply;
}

/** For a change made with one click, which has no form to show a refusal in. */
export const saveAtOnce = (request, doneMessage) => save(request, doneMessage).catch(toastFailure);

/** Adds a record once, however often its form is sent. */
export const postOnce = (path, body, { idempotencyKey }) =>
  http.post(path, body, { headers: { 'Idempotency-Key': idempotencyKey } });
