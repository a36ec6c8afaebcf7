import { parsePhone } from '../../backend/utils/phone.js';
import { Refusal } from '../../backend/utils/refusal.js';
import { createFakeSmsSender } from './fakeSmsSender.js';

/** SMS and push stand-ins that deliver to the browser, and the /dev routes through which they do. */
export function createFakeGateways() {
  const browsers = new Set();
  const deliver = (message) =>
    browsers.forEach((res) => res.write(`data: ${JSON.stringify(message)}\n\n`));

  const smsSender = createFakeSmsSender((sms) => {
    console.log(`SMS to ${sms.to}: ${sms.text}`);
    deliver({ kind: 'sms', ...sms });
  });

  const pushSender = {
    async send(messages) {
      for (const message of messages) deliver({ kind: 'push', ...message });
      return { tickets: [], deadTokens: [] };
    },
    findDeadTokens: async () => [],
  };

  function addDevRoutes(router) {
    router.get('/dev/last-code', (req, res) => {
      // An unencoded "+" arrives as a space.
      const phone = parsePhone(String(req.query.phone).replace(/^ /, '+')).number;
      const code = smsSender.lastCode(phone);
      if (!code) throw new Refusal('not_found');
      res.json({ code });
    });

    router.get('/dev/messages', (req, res) => {
      res.set({ 'Content-Type': 'text/event-stream', 'Cache-Control': 'no-transform' });
      res.flushHeaders();
      browsers.add(res.on('close', () => browsers.delete(res)));
    });
  }

  return { smsSender, pushSender, addDevRoutes, close: () => browsers.forEach((res) => res.end()) };
}
