import { once } from 'node:events';
import { jest } from '@jest/globals';
import express from 'express';
import { createKannelSmsSender } from '../../gateways/kannelSmsSender.js';

let server, url, answer, requests, createExpoPushSender;

beforeAll(async () => {
  server = express()
    .use(express.json(), (req, res) => {
      requests.push({ path: req.path, query: { ...req.query }, body: req.body });
      answer(req, res.set('Connection', 'close'));
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  url = `http://127.0.0.1:${server.address().port}`;
  // The SDK reads its address when it is imported.
  process.env.EXPO_BASE_URL = url;
  ({ createExpoPushSender } = await import('../../gateways/expoPushSender.js'));
});

beforeEach(() => {
  requests = [];
});

afterAll(() => once(server.close(), 'close'));

describe('the Kannel sender', () => {
  const account = { username: 'tyari', password: 'p&ss word', from: 'Tyari' };
  const sms = { to: '+5977412345', text: '123456 is één code & meer' };
  const send = (signal) =>
    createKannelSmsSender({ ...account, url: `${url}/cgi-bin/sendsms?smsc=main` }).send(
      { ...sms, lifeMs: 270_000 },
      {
        signal,
      },
    );

  test("encodes every field, and keeps the address's own", async () => {
    answer = (req, res) => res.status(202).send('0: Accepted for delivery');
    expect(await send()).toEqual({ isQueued: false });
    expect(requests[0].query).toEqual({
      ...account,
      ...sms,
      smsc: 'main',
      charset: 'UTF-8',
      validity: '5',
    });
  });

  test('tells when the gateway could only queue the text', async () => {
    answer = (req, res) => res.status(202).send('3: Queued for later delivery');
    expect(await send()).toEqual({ isQueued: true });
  });

  test.each([400, 403, 503])('fails on %i without repeating the gateway', async (status) => {
    answer = (req, res) => res.status(status).send(`Number ${sms.to} denied`);
    await expect(send()).rejects.toThrow(new Error(`The SMS gateway answered ${status}`));
  });

  test('hangs up when told to', async () => {
    const timeout = new AbortController();
    answer = () => timeout.abort();
    await expect(send(timeout.signal)).rejects.toThrow('did not answer (AbortError)');
  });

  test('names why it got no answer, and never the address, which holds the code', async () => {
    answer = (req) => req.socket.destroy();
    await expect(send()).rejects.toThrow(
      new Error('The SMS gateway did not answer (UND_ERR_SOCKET)'),
    );

    const misaddressed = createKannelSmsSender({ ...account, url: url.replace('//', '//me:pw@') });
    await expect(misaddressed.send(sms, {})).rejects.toThrow(
      new Error('The SMS gateway did not answer (TypeError)'),
    );
  });
});

describe('the Expo sender', () => {
  const logger = { warn: jest.fn() };
  const tokenOf = (name) => `ExponentPushToken[${name}]`;
  const message = (token) => ({
    token,
    role: 'driver',
    title: 'New ride',
    body: 'Go',
    data: {},
    lifeMs: 300_000,
  });
  const unregistered = {
    status: 'error',
    message: tokenOf('gone'),
    details: { error: 'DeviceNotRegistered' },
  };

  test('sends at high priority with a short life, and bad tokens spoil nothing', async () => {
    answer = ({ body: [{ to }] }, res) => {
      if (to === tokenOf('foreign'))
        return res.status(400).json({ errors: [{ code: 'UNAUTHORIZED', message: to }] });
      res.json({ data: [to === tokenOf('gone') ? unregistered : { status: 'ok', id: 'ticket' }] });
    };
    const tokens = ['malformed', ...['gone', 'foreign', 'good'].map(tokenOf)];

    expect(await createExpoPushSender({ logger }).send(tokens.map(message))).toEqual({
      tickets: [{ id: 'ticket', token: tokenOf('good') }],
      deadTokens: ['malformed', tokenOf('gone')],
      failedTokens: [tokenOf('foreign')],
    });
    expect(requests[0].body).toMatchObject([
      { priority: 'high', ttl: 300, channelId: 'driver-alerts' },
    ]);
    expect(JSON.stringify(logger.warn.mock.calls)).not.toContain('ExponentPushToken');
  });

  test('hands a push back when Expo is down', async () => {
    answer = (req, res) => res.sendStatus(503);
    expect(await createExpoPushSender({ logger }).send([message(tokenOf('good'))])).toEqual({
      tickets: [],
      deadTokens: [],
      failedTokens: [tokenOf('good')],
    });
  });

  test('finds dead tokens in receipts, 300 at a time', async () => {
    const tickets = Array.from({ length: 301 }, (_, n) => ({ id: `t${n}`, token: tokenOf(n) }));
    const tooFast = { status: 'error', details: { error: 'MessageRateExceeded' } };
    answer = ({ body }, res) =>
      res.json({
        data:
          body.ids.length === 1 ? { t300: unregistered } : { t0: { status: 'ok' }, t1: tooFast },
      });

    expect(await createExpoPushSender({ logger }).findDeadTokens(tickets)).toEqual([tokenOf(300)]);
  });
});
