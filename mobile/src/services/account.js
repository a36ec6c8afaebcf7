import { MINUTE, SECOND } from '@tyari/common/limits.js';
import { pushRegistrationTried, settingsChanged } from '../store/deviceSlice.js';
import { keepTrying } from './keepTrying.js';
import { newKey } from './newKey.js';

const UNSENT_SIGN_OUT_KEY = 'unsentSignOut';
// Proves that a driver has signed in on this phone before, so it outlasts a sign-out.
const DEVICE_KEY = 'deviceKey';
// A request that has not reached the server by now never will.
const REQUEST_LOST_AFTER_MS = 2 * MINUTE;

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
  // Kept until a sign-in succeeds, so that its code can be sent again after a lost reply.
  let signInKey = null;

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
    if (session.askedDeletionBefore(clock.now() - REQUEST_LOST_AFTER_MS)) {
      await session.markDeletionAsked(null);
    }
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

  /** `sms` is `sent`, or `tooSoon` when none was, because the last is not a minute old. */
  const askForCode = (path, body) =>
    api.post(path, body).then(
      (reply) => ({ ...reply, sms: 'sent' }),
      (error) => {
        if (error.code !== 'resend_too_soon') throw error;
        const resendAt = clock.now() + error.details.retryAfterSeconds * SECOND;
        return { phone: body.phone, resendAt, sms: 'tooSoon' };
      },
    );

  const describeDevice = async () => ({
    language: i18n.language,
    deviceKey: await secureStorage.get(DEVICE_KEY).catch((error) => {
      crashReporter.report(error);
      return null;
    }),
  });

  return {
    requestCode: async (phone) => askForCode('/auth/code', { phone, ...(await describeDevice()) }),

    /** `answer` is `{ firstName }` or `{ isNew }`, after the refusal `name_needed`. */
    async signIn(phone, code, answer) {
      const attempt = { phone, code, ...answer, ...(await describeDevice()) };
      signInKey ??= newKey();
      const headers = { 'Idempotency-Key': signInKey };
      const { deviceKey, ...credentials } = await api.post('/auth/verify', attempt, { headers });
      signInKey = null;
      if (deviceKey) await secureStorage.set(DEVICE_KEY, deviceKey).catch(crashReporter.report);
      await session.begin(credentials);
      finishSignOut();
    },

    requestNumberCode: (phone) => askForCode('/me/phone/code', { phone }),

    async changeNumber(proof) {
      await session.updateUser((await api.put('/me/phone', proof)).user);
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
      // A session that had ended already must not pass for a deleted account.
      await api.get('/me');
      await session.markDeletionAsked(clock.now());
      try {
        await api.delete('/me');
        await session.end('deletion');
      } catch (error) {
        // With no clear answer, the next call that gets through shows whether the account is gone.
        if (error.status < 500) await session.markDeletionAsked(null);
        else if (session.user()) refresh().catch(tryAgainLater);
        throw error;
      }
    },
  };
}
