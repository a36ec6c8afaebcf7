import { spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import express from 'express';
import { freePort } from '../test/support/serverProcess.js';

const ACCOUNT = { username: 'tyari', password: 'pass&word' };

// The loopback SMSC hands each message back as a received one, which the service posts to our inbox.
const configFor = (ports) => `
group = core
admin-interface = 127.0.0.1
admin-port = ${ports.admin}
admin-password = unused
smsbox-interface = 127.0.0.1
smsbox-port = ${ports.smsbox}

group = smsc
smsc = loopback
smsc-id = loopback

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-interface = 127.0.0.1
sendsms-port = ${ports.sendsms}

group = sendsms-user
username = ${ACCOUNT.username}
password = "${ACCOUNT.password}"

group = sms-service
keyword = default
catch-all = true
max-messages = 0
get-url = "http://127.0.0.1:${ports.inbox}/?to=%P&text=%a"
`;

async function startBox(program, configFile, port) {
  const box = spawn(`/usr/sbin/${program}`, [configFile], { stdio: 'ignore' });
  process.on('exit', () => box.kill('SIGKILL'));
  while (box.exitCode === null) {
    const probe = connect(port, '127.0.0.1');
    const isUp = await once(probe, 'connect').catch(() => false);
    probe.destroy();
    if (isUp) return;
    await sleep(100);
  }
  throw new Error(`Kannel's ${program} did not start`);
}

/** Debian's Kannel on loopback, until this process ends. `nextSms()` gives what it delivers next. */
export async function startKannel(folder) {
  const delivered = new EventEmitter();
  const inbox = express()
    .use((req, res) => res.end(() => delivered.emit('sms', { ...req.query })))
    .listen(0, '127.0.0.1');
  await once(inbox, 'listening');
  const [admin, smsbox, sendsms] = await Promise.all([freePort(), freePort(), freePort()]);

  const configFile = path.join(folder, 'kannel.conf');
  writeFileSync(configFile, configFor({ admin, smsbox, sendsms, inbox: inbox.address().port }));
  await startBox('bearerbox', configFile, smsbox);
  await startBox('smsbox', configFile, sendsms);

  return {
    ...ACCOUNT,
    url: `http://127.0.0.1:${sendsms}/cgi-bin/sendsms`,
    nextSms: async () => (await once(delivered, 'sms', { signal: AbortSignal.timeout(60_000) }))[0],
  };
}
