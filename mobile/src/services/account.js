import { SECOND } from '@tyari/common/limits.js';
import { pushRegistrationTried, settingsChanged } from '../store/deviceSlice.js';
import { sessionEnded } from '../store/sessionSlice.js';
import { keepTrying } from './keepTrying.js';

const UNSENT_SIGN_OUT_KEY = 'unsentSignOut';

// For calls that nobody waits for, and that are made again at the next connection.
const tryAgainLater = () => {};

/** What a user does with their account, on the server and on this phone. */
export function createAccount({
  api,
  session,
  store,
  clock,
  i18n,
  secureStorage,
  notifications,
  crashReporter,
}) {
  let pushesRegisteredFor = null;
  let unsentSignOut = null;

  async function update(changes) {
    const { user } = await api.patch('/me', changes);
    await session.updateUser(user);
  }

  // SMS, pushes and PDFs are written by the server, in the language that it was last sent.
  async function sendLanguage() {
    if (session.user().language !== i18n.language) await update({ language: i18n.language });
  }

  async function refresh() {
    const { user } = await api.get('/me');
    await session.updateUser(user);
    await sendLanguage();
  }

  async function sendSignOut() {
    const token = unsentSignOut ?? (await secureStorage.get(UNSENT_SIGN_OUT_KEY));
    if (!token) return;
    await api.post('/auth/sign-out', undefined, { token }).catch((error) => {
      if (error.code !== 'signed_out') throw error;
    });
    unsentSignOut = null;
    await secureStorage.remove(UNSENT_SIGN_OUT_KEY);
  }

  async function sendDeviceToken() {
    const sessionToken = session.token();
    if (!sessionToken || pushesRegisteredFor === sessionToken) return;
    const device = await notifications.register();
    if (!device) return;
    await api.put('/me/device-token', device);
    pushesRegisteredFor = sessionToken;
  }

  const registerForPushes = keepTrying(async () => {
    try {
      await sendDeviceToken();
      store.dispatch(pushRegistrationTried({ failed: false }));
    } catch (error) {
      store.dispatch(pushRegistrationTried({ failed: true }));
      throw error;
    }
  }, crashReporter);

  const finishSignOut = () => sendSignOut().catch(tryAgainLater);

  return {
    /** A refusal because a code has only just been sent is as good as a new code. */
    requestCode: (phone) =>
      api.post('/auth/code', { phone, language: i18n.language }).catch((error) => {
        if (error.code !== 'resend_too_soon') throw error;
        return { phone, resendAt: clock.now() + error.details.retryAfterSeconds * SECOND };
      }),

    async signIn(phone, code) {
      await session.begin(await api.post('/auth/verify', { phone, code, language: i18n.language }));
      finishSignOut();
    },

    rename: (firstName) => update({ firstName }),
    refresh: () => refresh().catch(tryAgainLater),
    registerForPushes,

    chooseLanguage(language) {
      store.dispatch(settingsChanged({ language }));
      if (session.user()) sendLanguage().catch(tryAgainLater);
    },

    /** Works with no signal too: the server is told as soon as it can be reached. */
    async signOut() {
      unsentSignOut = session.token();
      await secureStorage.set(UNSENT_SIGN_OUT_KEY, unsentSignOut).catch(crashReporter.report);
      await session.end('signOut');
      await finishSignOut();
    },
    finishSignOut,

    async requestDeletion() {
      await api.delete('/me', { endsSession: true });
      await session.end('deletion');
      // The server closes the socket too, and if that came first it was taken for an expiry.
      store.dispatch(sessionEnded('deletion'));
    },
  };
}
