import { randomUUID } from 'node:crypto';
import { Writable } from 'node:stream';
import winston from 'winston';
import { createBackend } from '../../backend/app.js';
import { readServerSettings } from '../../backend/config/config.js';
import { createLogger } from '../../backend/utils/logger.js';

function loggerInto(lines) {
  const stream = new Writable({
    write(line, encoding, done) {
      lines.push(JSON.parse(line));
      done();
    },
  });
  return createLogger('http', new winston.transports.Stream({ stream }));
}

/** A real backend on a free loopback port. Its jobs run only when a test asks. */
export async function startServer({ env, logs, ...parts }) {
  const settings = {
    ...readServerSettings({ PORT: '0', ...env }),
    corsOrigins: [/^http:\/\/127\.0\.0\.1:\d+$/],
  };
  const backend = createBackend({ ...parts, settings, logger: loggerInto(logs) });
  const url = `http://127.0.0.1:${await backend.listen()}`;

  let eventsHeard = 0;
  for (const topic of ['ride', 'shift', 'location']) backend.bus.on(topic, () => eventsHeard++);

  // Events arrive in order, so once this marker is back, all that went before it has been heard.
  async function hearAllEvents() {
    const marker = randomUUID();
    const heard = new Promise((resolve) => backend.bus.on(marker, resolve));
    await backend.bus.publish(marker);
    await heard;
  }

  /** Waits until dispatch, pushes and socket messages have caught up with all that was done so far. */
  async function settle() {
    let heardBefore;
    await hearAllEvents();
    do {
      heardBefore = eventsHeard;
      await backend.background.idle();
      await hearAllEvents();
    } while (eventsHeard !== heardBefore);
  }

  let stopping;
  return { ...backend, url, settle, stop: () => (stopping ??= backend.stop()) };
}
