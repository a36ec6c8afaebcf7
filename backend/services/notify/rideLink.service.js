import { DAY } from '@tyari/common/limits.js';
import { Op } from 'sequelize';
import { later } from '../../utils/clock.js';
import { hashSecret, newToken } from '../../utils/secrets.js';

export const RECEIPT_LINK_DAYS = 7;
// Too long to guess, and short enough to leave room for words in one SMS.
const TOKEN_BYTES = 15;

/** The links in texts. Only hashes are stored, so each is made as its text goes out. */
export function createRideLinkService({ db, clock }) {
  /** Makes a `tracking` or a `receipt` link, and gives the facts that a text words it with. */
  async function create(kind, rideId) {
    const { linkOrigin } = await db.Ride.findByPk(rideId);
    const token = newToken(TOKEN_BYTES);
    const stored = { tokenHash: hashSecret(token), rideId };
    if (kind === 'tracking') {
      await db.TripShare.create(stored);
      return { link: `${linkOrigin}/share/${token}` };
    }
    const expiresAt = later(clock.now(), RECEIPT_LINK_DAYS * DAY);
    await db.ReceiptLink.create({ ...stored, expiresAt });
    return { link: `${linkOrigin}/receipt/${token}`, days: RECEIPT_LINK_DAYS };
  }

  /** The ride and the rider of a receipt link that still works. */
  async function findReceipt(token) {
    const where = { tokenHash: hashSecret(token), expiresAt: { [Op.gt]: clock.now() } };
    const link = await db.ReceiptLink.findOne({ where });
    if (!link) return null;
    const rider = await db.User.findByPk((await db.Ride.findByPk(link.rideId)).riderId);
    return rider.deletionRequestedAt ? null : { rideId: link.rideId, rider };
  }

  return { create, findReceipt };
}
