import { fork } from 'node:child_process';
import { once } from 'node:events';
import { coalesce } from '@tyari/common/coalesce.js';
import { watch } from 'chokidar';
import { PROJECT_ROOT } from '../backend/config/config.js';
import { stopSignal } from '../backend/utils/stopSignal.js';

const SOURCES = ['backend', 'common', 'dev/backend', 'dev/maps'];
// Tests, packages, and the hidden or backup files that editors write.
const NOT_SOURCE = /(^|\/)(test|node_modules|\.[^/]+)$|~$/;

/** `serverUrl` resolves once the process serves, or to null if it ends first. */
function forkBackend(adminDir) {
  const child = fork('dev/api.js', [adminDir], { cwd: PROJECT_ROOT });
  const exited = once(child, 'exit').then(() => null);
  return {
    serverUrl: Promise.race([once(child, 'message').then(([url]) => url), exited]),
    stop() {
      child.kill();
      return exited;
    },
  };
}

/**
 * Runs the dev backend until a stop signal ends this process, restarts it after every edit, and gives
 * its address. A failed first start ends the process; after that, the next edit tries again.
 */
export async function runBackendAndWatch(adminDir) {
  let backend = forkBackend(adminDir);
  process.on('exit', () => backend.stop());
  stopSignal().then(() => backend.stop().then(() => process.exit()));
  const serverUrl = (await backend.serverUrl) ?? process.exit(1);

  const restart = coalesce(async () => {
    console.log('Restarting the backend…');
    await backend.stop();
    backend = forkBackend(adminDir);
    if (!(await backend.serverUrl))
      console.log('The backend did not start. Save a fix to try again.');
  });
  watch(SOURCES, { cwd: PROJECT_ROOT, ignored: NOT_SOURCE, ignoreInitial: true }).on(
    'all',
    restart,
  );
  return serverUrl;
}
