import { HOME_COUNTRY } from '@tyari/common/city.js';
import pTimeout from 'p-timeout';
import { describeError } from '../../utils/logger.js';
import { isMobile, readPhone } from '../../utils/phone.js';

/** Every SMS leaves through here. Each method makes one attempt, and retrying is the notifier's job. */
export function createSmsService({ db, clock, logger, smsLimits, smsSender }) {
  const record = (kind, hasFailed) =>
    db.deliveryFaults.record(kind, { hasFailed, now: clock.now() });

  /** Answers `sent` or `failed`. */
  async function send(sms) {
    const milliseconds = smsLimits.timeoutMs;
    let reply;
    try {
      const signal = AbortSignal.timeout(milliseconds);
      reply = await pTimeout(smsSender.send(sms, { signal }), { milliseconds });
    } catch (error) {
      logger.error('could not send an SMS', describeError(error));
      await record('sms_failing', true);
      return 'failed';
    }
    // The gateway keeps a queued text, so it is not sent again, but the desk must know of the delay.
    await record('sms_failing', reply?.isQueued);
    return 'sent';
  }

  /** For anything but a sign-in code. May also answer `unreachable`: a landline, or a spent cap. */
  async function sendTo({ phone, role }, { compose, lifeMs }) {
    const number = readPhone(phone);
    if (!number || !isMobile(number)) return 'unreachable';
    const composeAndSend = async () => send({ to: phone, text: await compose(), lifeMs });
    if (role !== 'rider') return composeAndSend();

    const isAbroad = number.country !== HOME_COUNTRY;
    const now = clock.now();
    const counted = await db.SentText.addWithinCaps({ ...smsLimits.rideTexts, isAbroad, now });
    await record('sms_capped', !counted);
    if (!counted) return 'unreachable';

    const outcome = await composeAndSend();
    if (outcome === 'failed') await db.SentText.destroy({ where: counted });
    return outcome;
  }

  return { send, sendTo };
}
