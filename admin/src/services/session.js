import { SECOND } from '@tyari/common/limits.js';
import { postOnce } from './changes.js';
import { http } from './http.js';
import { language } from './language.js';
import { PAGE_DATA, queryClient } from './queryClient.js';

const SIGNED_OUT = { user: null };

export const sessionQuery = {
  queryKey: ['session'],
  staleTime: Infinity,
  // Until it has loaded, nothing else is asking that could notice the server's return.
  refetchInterval: ({ state }) => Boolean(state.error) && 5 * SECOND,
  queryFn: () =>
    http.get('/me').catch((error) => {
      if (error.code === 'signed_out') return SIGNED_OUT;
      throw error;
    }),
};

export function forgetSession() {
  queryClient.setQueryData(sessionQuery.queryKey, SIGNED_OUT);
  queryClient.removeQueries(PAGE_DATA);
}

/** A change of access level closes the socket, so the level is read again at each connection. */
export async function refreshSession() {
  const { queryKey } = sessionQuery;
  const levelNow = () => queryClient.getQueryData(queryKey).user?.access;
  const before = levelNow();
  await queryClient.invalidateQueries({ queryKey });
  if (levelNow() !== before) await queryClient.resetQueries(PAGE_DATA);
}

export const requestCode = (phone) => http.post('/auth/code', { phone, language });

export async function signIn(phone, code, sending) {
  const session = await postOnce('/auth/ops-verify', { phone, code }, sending);
  queryClient.setQueryData(sessionQuery.queryKey, session);
}

export async function signOut() {
  await http.post('/auth/sign-out');
  forgetSession();
}

http.interceptors.response.use(null, (error) => {
  if (error.code === 'signed_out') forgetSession();
  throw error;
});
