import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdirSync, openSync } from 'node:fs';
import { createServer } from 'node:net';
import { devNull } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { PROJECT_ROOT } from '../../backend/config/config.js';

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Runs an entry file as a process of its own, which logs to var/logs/, and waits until it is healthy. */
export async function startServerProcess({ name, entry, env, port }) {
  port ??= await freePort();
  const url = `http://127.0.0.1:${port}`;
  const logFile = path.join(PROJECT_ROOT, `var/logs/${name}.log`);
  mkdirSync(path.dirname(logFile), { recursive: true });
  const log = openSync(logFile, 'w');
  const child = spawn(process.execPath, [entry], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ENV_FILE: devNull, HOST: '127.0.0.1', PORT: port, ...env },
    stdio: ['ignore', log, log],
  });
  closeSync(log);

  const kill = () => child.kill('SIGKILL');
  process.on('exit', kill);
  const exited = once(child, 'exit').finally(() => process.off('exit', kill));

  while (!(await fetch(`${url}/health`).catch(() => null))?.ok) {
    if (child.exitCode !== null) throw new Error(`${entry} did not start. See ${logFile}`);
    await sleep(100);
  }

  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return exited;
  }

  return { url, port, pid: child.pid, stop };
}
