import { DAY } from '@tyari/common/limits.js';
import { hashSecret, newToken } from '../../utils/secrets.js';

export const DEVICE_KNOWN_FOR_MS = 365 * DAY;

/** The phones and browsers on which drivers and ops have signed in. Each holds a secret key. */
export function createKnownDeviceService({ db, clock }) {
  /** Gives the device's key. It keeps a key of ours, so that colleagues can share a device. */
  async function remember(user, heldKey) {
    const isOurs =
      heldKey && (await db.KnownDevice.count({ where: { keyHash: hashSecret(heldKey) } }));
    const key = isOurs ? heldKey : newToken();
    await db.KnownDevice.upsert({
      userId: user.id,
      keyHash: hashSecret(key),
      signedInAt: clock.now(),
    });
    return key;
  }

  async function isKnown(phone, key) {
    const user = key && (await db.User.findByPhone(phone));
    if (!user) return false;
    return (
      (await db.KnownDevice.count({ where: { userId: user.id, keyHash: hashSecret(key) } })) > 0
    );
  }

  return { remember, isKnown };
}
