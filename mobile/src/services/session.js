import { selectUser, sessionEnded, sessionUnreadable, userKnown } from '../store/sessionSlice.js';

const TOKEN_KEY = 'session';
const USER_KEY = 'user';

/** Who is signed in. The user is saved beside the token, so that the app opens with no network. */
export function createSession({ store, secureStorage, crashReporter }) {
  const tasks = [];
  let stops = [];
  let token = null;
  let restoring = null;

  const user = () => selectUser(store.getState());

  // If the keychain refuses a write, the session still lasts until the app closes.
  const save = (key, value) => secureStorage.set(key, value).catch(crashReporter.report);

  function showUser(known) {
    const justBegun = !user();
    store.dispatch(userKnown(known));
    if (justBegun) stops = tasks.map((start) => start(known));
  }

  function updateUser(changed) {
    showUser(changed);
    return save(USER_KEY, JSON.stringify(changed));
  }

  async function read() {
    let savedUser;
    try {
      savedUser = JSON.parse(await secureStorage.get(USER_KEY));
      token = await secureStorage.get(TOKEN_KEY);
    } catch (error) {
      // A keychain can fail for a moment, as just after a reboot. That is no sign-out.
      restoring = null;
      crashReporter.report(error);
      store.dispatch(sessionUnreadable());
      return;
    }
    if (!token) store.dispatch(sessionEnded(null));
    else if (savedUser) showUser(savedUser);
  }

  return {
    token: () => token,
    user,
    updateUser,

    /** Reads the saved session once, or again after a failed read. */
    async restore() {
      if (!token) await (restoring ??= read());
    },

    async begin(credentials) {
      token = credentials.token;
      await updateUser(credentials.user);
      await save(TOKEN_KEY, credentials.token);
    },

    async end(reason) {
      if (!token) return;
      token = null;
      store.dispatch(sessionEnded(reason));
      await Promise.all([
        secureStorage.remove(TOKEN_KEY),
        secureStorage.remove(USER_KEY),
        ...stops.splice(0).map((stop) => stop?.(reason)),
      ]).catch(crashReporter.report);
    },

    /** Runs `start(user)` for this and every later session, and what it returns at the end. */
    whileSignedIn(start) {
      tasks.push(start);
      if (user()) stops.push(start(user()));
    },
  };
}
