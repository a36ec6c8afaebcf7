import { createSlice } from '@reduxjs/toolkit';

const initialState = { status: 'restoring', user: null, endedBy: null, cacheReady: false };

/**
 * `status` is `restoring`, `unreadable`, `signedOut` or `signedIn`. `endedBy` says why the last
 * session ended: `signOut`, `deletion` or `expiry`. The token stays out of the store.
 */
export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    userKnown: (session, { payload: user }) => ({ ...session, status: 'signedIn', user }),
    cacheRestored: (session) => ({ ...session, cacheReady: true }),
    sessionEnded: (_, { payload: endedBy }) => ({ ...initialState, status: 'signedOut', endedBy }),
    sessionUnreadable(session) {
      if (session.status === 'restoring') session.status = 'unreadable';
    },
  },
  selectors: {
    selectSession: (session) => session,
    selectUser: (session) => session.user,
    selectRestoring: ({ status, cacheReady }) =>
      status === 'restoring' || (status === 'signedIn' && !cacheReady),
  },
});

export const { userKnown, cacheRestored, sessionEnded, sessionUnreadable } = sessionSlice.actions;
export const { selectSession, selectUser, selectRestoring } = sessionSlice.selectors;
