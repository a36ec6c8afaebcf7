import { SECOND } from '@tyari/common/limits.js';
import { formatPhone } from '@tyari/common/phone.js';
import { CALL_ME, messageChoices } from '@tyari/common/rideMessages.js';
import { Refusal } from '../../utils/refusal.js';
import { translatorFor } from '../../utils/translate.js';

const MOST_MESSAGES_EACH = 10;
// The same message again within this time, with no answer between, is a double tap or a retry.
const REPEAT_WITHIN_MS = 30 * SECOND;

/** The preset messages between a rider and their driver. Each is an event of the ride. */
export function createRideMessageService({ db, clock, notifier, withLockedRide, moveRide }) {
  const send = (command, { code }) =>
    withLockedRide(command, async (ride, transaction) => {
      const { role } = command.actor;
      const { id: rideId, riderId, driverId, status } = ride;
      const workPhone = (await db.Driver.findByPk(driverId, { transaction }))?.workPhone;
      const { isGuest: isForGuest } = await db.User.findByPk(riderId, { transaction });
      if (!messageChoices(role, { status, workPhone, isForGuest }).includes(code)) {
        throw new Refusal('step_not_allowed');
      }

      const where = { rideId, driverId, step: 'message' };
      const earlier = await db.RideEvent.findAll({ where, order: ['version'], transaction });
      const last = earlier.at(-1);
      if (last?.reasonCode === code && clock.now() - last.recordedAt < REPEAT_WITHIN_MS) return;
      if (earlier.filter(({ actorRole }) => actorRole === role).length >= MOST_MESSAGES_EACH) {
        throw new Refusal('too_many_messages', { most: MOST_MESSAGES_EACH });
      }
      await moveRide(ride, command, { step: 'message', reasonCode: code }, transaction);

      // Texts cost money, so a rider with no working push gets each message by text only once.
      const mayText = role === 'driver' && !earlier.some(({ reasonCode }) => reasonCode === code);
      const reader = await db.User.findByPk(role === 'driver' ? riderId : driverId, {
        transaction,
      });
      const message = translatorFor(reader.language)(`ride.message.${code}`);
      const words =
        code === CALL_ME
          ? { event: 'call_request', facts: { phone: formatPhone(workPhone) } }
          : { event: 'ride_message', facts: { message } };
      await notifier.send(
        {
          ...words,
          userId: reader.id,
          channel: mayText ? 'push_or_sms' : 'push',
          rideId,
          whileRide: { status, driverId },
        },
        transaction,
      );
    });

  return { send };
}
