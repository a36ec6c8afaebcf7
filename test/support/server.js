import { Writable } from 'node:stream';
import winston from 'winston';
import { createBackend } from '../../backend/app.js';
import { readServerSettings } from '../../backend/config/config.js';
import { createLogger } from '../../backend/utils/logger.js';
import { createSettle } from '../../dev/backend/settle.js';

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
  const settle = createSettle(backend);

  let stopping;
  return { ...backend, url, settle, stop: () => (stopping ??= backend.stop()) };
}
