import { selectUser, sessionEnded, sessionUnreadable, userKnown } from '../store/sessionSlice.js';

const STORAGE_KEY = 'session';

/** Who is signed in. The user is saved beside the token, so that the app opens with no network. */
export function createSession({ store, secureStorage, crashReporter }) {
  const tasks = [];
  let stops = [];
  let token = null;
  let deletionAskedAt = null;
  let restoring = null;

  const user = () => selectUser(store.getState());

  // If the keychain refuses the write, the session still lasts until the app closes.
  const save = () =>
    secureStorage
      .set(STORAGE_KEY, JSON.stringify({ token, user: user(), deletionAskedAt }))
      .catch(crashReporter.report);

  function open(credentials) {
    token = credentials.token;
    deletionAskedAt = credentials.deletionAskedAt ?? null;
    store.dispatch(userKnown(credentials.user));
    stops = tasks.map((start) => start(credentials.user));
  }

  async function read() {
    let saved;
    try {
      saved = JSON.parse(await secureStorage.get(STORAGE_KEY));
    } catch (error) {
      // A keychain can fail for a moment, as just after a reboot. That is no sign-out.
      restoring = null;
      crashReporter.report(error);
      store.dispatch(sessionUnreadable());
      return;
    }
    if (saved) open(saved);
    else store.dispatch(sessionEnded(null));
  }

  /** Reads the saved session once, or again after a failed read. */
  async function restore() {
    if (!token) await (restoring ??= read());
  }

  async function end(cause) {
    if (!token) return;
    const reason = cause === 'expiry' && deletionAskedAt ? 'deletion' : cause;
    token = null;
    store.dispatch(sessionEnded(reason));
    const cleanUps = stops.splice(0).map((stop) => stop?.(reason));
    await Promise.all([secureStorage.remove(STORAGE_KEY), ...cleanUps]).catch(crashReporter.report);
  }

  return {
    token: () => token,
    user,
    restore,
    end,

    async begin(credentials) {
      await restore();
      await end('expiry');
      open(credentials);
      await save();
    },

    async updateUser(changed) {
      store.dispatch(userKnown(changed));
      await save();
    },

    /** From `at` until it is cleared with null, a session that the server ends counts as deleted. */
    async markDeletionAsked(at) {
      deletionAskedAt = at;
      if (token) await save();
    },
    askedDeletionBefore: (time) => deletionAskedAt !== null && deletionAskedAt < time,

    /** Runs `start(user)` for this and every later session, and what it returns at the end. */
    whileSignedIn(start) {
      tasks.push(start);
      if (token) stops.push(start(user()));
    },
  };
}
