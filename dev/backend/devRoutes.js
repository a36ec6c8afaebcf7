import { DAY } from '@tyari/common/limits.js';
import Joi from 'joi';
import { validate } from '../../backend/middlewares/validate.middleware.js';
import { parsePhone } from '../../backend/utils/phone.js';
import { Refusal } from '../../backend/utils/refusal.js';

const advanceMs = Joi.number()
  .min(0)
  .max(3650 * DAY)
  .required();

// An unencoded "+" arrives as a space.
const phoneIn = (req) => parsePhone(String(req.query.phone).replace(/^ /, '+')).number;

/** Adds the /dev calls, and gives a function that hangs up on the browsers that listen for messages. */
export function addDevRoutes(router, { inbox, deliveries, clock, advance }) {
  const browsers = new Set();
  deliveries.on('message', (message) =>
    browsers.forEach((res) => res.write(`data: ${JSON.stringify(message)}\n\n`)),
  );

  router.get('/dev/last-code', (req, res) => {
    const code = inbox.lastCode(phoneIn(req));
    if (!code) throw new Refusal('not_found');
    res.json({ code });
  });

  router.get('/dev/sms', (req, res) => {
    res.json({ messages: inbox.textsTo(phoneIn(req)).map((text) => ({ text })) });
  });

  router.get('/dev/messages', (req, res) => {
    res.set({ 'Content-Type': 'text/event-stream', 'Cache-Control': 'no-transform' });
    res.flushHeaders();
    browsers.add(res.on('close', () => browsers.delete(res)));
  });

  router.post('/dev/clock', validate({ body: { advanceMs } }), async (req, res) => {
    await advance(req.input.advanceMs);
    res.json({ now: clock.now() });
  });

  return () => browsers.forEach((res) => res.destroy());
}
