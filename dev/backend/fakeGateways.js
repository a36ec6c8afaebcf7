import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { createFakeSmsSender } from './fakeSmsSender.js';

/** SMS and push stand-ins. `inbox` keeps the texts, and `deliveries` emits each SMS and push. */
export function createFakeGateways() {
  const inbox = createFakeSmsSender();
  const deliveries = new EventEmitter();
  let tellOtherServers;

  async function receive(message) {
    if (message.kind === 'sms') await inbox.send(message);
    deliveries.emit('message', message);
  }

  async function deliver(message) {
    await receive(message);
    await tellOtherServers?.(message);
  }

  return {
    inbox,
    deliveries,

    smsSender: {
      async send(sms) {
        console.log(`SMS to ${sms.to}: ${sms.text}`);
        await deliver({ kind: 'sms', ...sms });
      },
    },

    pushSender: {
      async send(messages) {
        for (const message of messages) await deliver({ kind: 'push', ...message });
        return { tickets: [], deadTokens: [] };
      },
      findDeadTokens: async () => [],
    },

    /** Any dev server on the database may be the one that sends a message, so all of them show it. */
    shareOver(bus) {
      const thisServer = randomUUID();
      tellOtherServers = (message) => bus.publish('dev.message', { from: thisServer, message });
      bus.on('dev.message', ({ from, message }) => from !== thisServer && receive(message));
    },
  };
}
