import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import Joi from 'joi';
import { PROJECT_ROOT, readServerSettings, readSettings } from '../backend/config/config.js';
import { runCommand, SetupError } from '../backend/utils/setupError.js';
import { stopSignal } from '../backend/utils/stopSignal.js';
import { DRIVER_LOGIN, OPS_LOGIN } from './backend/accounts.js';
import { startDevBackend } from './backend/devBackend.js';

const buildAdmin = () =>
  promisify(execFile)('npm', ['run', 'build', '-w', '@tyari/admin'], { cwd: PROJECT_ROOT });

/** Runs Expo's dev server for as long as this process lives. */
function serveApp({ appPort, host, serverUrl }) {
  const reach = ['127.0.0.1', 'localhost'].includes(host) ? '--localhost' : '--lan';
  const child = spawn(
    'npm',
    ['start', '--silent', '-w', '@tyari/dev-mobile', '--', '--port', appPort, reach],
    {
      cwd: PROJECT_ROOT,
      env: { ...process.env, SERVER_URL: serverUrl },
      stdio: ['ignore', 'ignore', 'inherit'],
      // A process group of its own, so that its workers end with it.
      detached: true,
    },
  );
  const endChild = () => process.kill(-child.pid);
  process.on('exit', endChild);
  child.on('exit', () => {
    console.error("The app's dev server stopped.");
    process.off('exit', endChild).exit(1);
  });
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
async function bundleApp(appUrl) {
  let page;
  while (!(page = await fetch(appUrl).catch(() => null))) await sleep(500);
  const [, bundle] = (await page.text()).match(/<script src="([^"]+)"/);
  await (await fetch(new URL(bundle, appUrl))).arrayBuffer();
}

runCommand(async () => {
  const appPort = await readFreeAppPort();
  const appUrl = `http://localhost:${appPort}`;
  const { serverUrl, host, stop } = await startDevBackend();
  stopSignal().then(stop).then(process.exit);
  process.on('SIGHUP', () => process.exit());

  console.log('Bundling the app and the admin. The first time takes a minute…');
  serveApp({ appPort, host, serverUrl });
  await Promise.all([buildAdmin(), bundleApp(appUrl)]);

  console.log(`
Tyari is running. Codes show in the app and here. Ctrl-C stops everything.

  App     ${appUrl}          rider: any mobile number, such as 741 2345
                                         driver: ${DRIVER_LOGIN.phone}
  Admin   ${serverUrl}/admin/   ops: ${OPS_LOGIN.phone}
  API     ${serverUrl}
`);
});
