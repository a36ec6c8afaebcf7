import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Joi from 'joi';
import { PROJECT_ROOT, readServerSettings, readSettings } from '../backend/config/config.js';
import { runCommand, SetupError } from '../backend/utils/setupError.js';
import { DRIVER_LOGIN, LIMITED_OPS_LOGINS, OPS_LOGIN } from './backend/accounts.js';
import { runBackendAndWatch } from './backendWatcher.js';

const ADMIN_DIR = path.join(PROJECT_ROOT, 'var/dev-admin');

/** Runs an npm script for as long as this process lives. */
function keepRunning(name, script, env) {
  const child = spawn('npm', ['run', '--silent', ...script], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'ignore', 'inherit'],
    // A process group of its own, so that its workers end with it.
    detached: true,
  });
  const endChild = () => process.kill(-child.pid);
  process.on('exit', endChild);
  child.on('exit', () => {
    console.error(`${name} stopped.`);
    process.off('exit', endChild).exit(1);
  });
}

async function fetchOnceServed(url) {
  let page;
  while (!(page = await fetch(url).catch(() => null))?.ok) await sleep(500);
  return page.text();
}

async function readFreeAppPort() {
  const { APP_PORT } = readSettings({ APP_PORT: Joi.number().port().min(1).default(8081) });
  if (APP_PORT === readServerSettings().port) {
    throw new SetupError(`PORT and APP_PORT are both ${APP_PORT}. Set one of them to another.`);
  }
  const probe = createServer().listen(APP_PORT, 'localhost');
  await once(probe, 'listening').catch(() => {
    throw new SetupError(`Port ${APP_PORT} is in use. Free it, or set APP_PORT to another.`);
  });
  await once(probe.close(), 'close');
  return APP_PORT;
}

/** Has Metro bundle the app now, so that the printed address opens at once. */
async function serveApp(port, serverUrl) {
  const isLocal = ['127.0.0.1', 'localhost'].includes(readServerSettings().host);
  const options = ['--port', port, isLocal ? '--localhost' : '--lan'];
  keepRunning("The app's dev server", ['start', '-w', '@tyari/dev-mobile', '--', ...options], {
    SERVER_URL: serverUrl,
  });
  const appUrl = `http://localhost:${port}`;
  const [, bundle] = (await fetchOnceServed(appUrl)).match(/<script src="([^"]+)"/);
  await (await fetch(new URL(bundle, appUrl))).arrayBuffer();
  return appUrl;
}

async function serveAdmin(serverUrl) {
  rmSync(ADMIN_DIR, { recursive: true, force: true });
  const options = ['--watch', '--config', '../dev/admin/vite.config.js', '--outDir', ADMIN_DIR];
  keepRunning("The admin's build", ['build', '-w', '@tyari/admin', '--', ...options]);
  await fetchOnceServed(`${serverUrl}/admin/`);
}

runCommand(async () => {
  const appPort = await readFreeAppPort();
  process.on('SIGHUP', () => process.exit());
  const serverUrl = await runBackendAndWatch(ADMIN_DIR);

  console.log('Bundling the app and the admin. The first time takes a minute…');
  const [appUrl] = await Promise.all([serveApp(appPort, serverUrl), serveAdmin(serverUrl)]);

  const opsLogins = [OPS_LOGIN, ...LIMITED_OPS_LOGINS].map(
    ({ access, phone }) => `${access}: ${phone}`,
  );
  console.log(`
Tyari is running. Codes show in the app and here. Ctrl-C stops everything.

  App     ${appUrl}          rider: any mobile number, such as 741 2345
                                         driver: ${DRIVER_LOGIN.phone}
  Admin   ${serverUrl}/admin/
          ${opsLogins.join(', ')}
  API     ${serverUrl}
`);
});
