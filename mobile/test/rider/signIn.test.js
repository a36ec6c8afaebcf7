import { act, fireEvent, screen } from '@testing-library/react-native';
import { MINUTE, SECOND } from '@tyari/common/limits.js';
import { AccessibilityInfo } from 'react-native';
import { readCode } from '../../src/components/smsCode/useCodeForm.js';
import { findCountries, toE164 } from '../../src/services/phoneNumbers.js';
import { createRig, pass, tap } from './riderRig.js';
import { losingReply, riderNamed } from './scriptedBackend.js';

jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));

test.each([
  ['741-2345', 'SR', '+5977412345'],
  [' +597 741 2345 ', 'NL', '+5977412345'],
  ['00597 7412345', 'US', '+5977412345'],
  ['5977412345', 'SR', '+5977412345'],
  ['06 1234 5678', 'NL', '+31612345678'],
  ['none', 'SR', undefined],
])('"%s" under %s is %s', (typed, country, phone) => {
  expect(toE164(typed, country)).toBe(phone);
});

test.each(['482913', '482 913', '12482913', 'Tyari: 482913 is your code for 5 minutes.'])(
  'the code in "%s" is found',
  (text) => {
    expect(readCode(text)).toBe('482913');
  },
);

test.each([
  ['', 'Suriname'],
  ['+597', 'Suriname'],
  ['0031', 'Nederland'],
  ['BELGIE ', 'België'],
  ['germany', 'Duitsland'],
])('the country search "%s" gives %s first', (text, name) => {
  expect(findCountries(text, 'nl')[0].name).toBe(name);
});

async function askForCode(answer) {
  const rig = await createRig();
  await rig.secureStorage.remove('session');
  rig.backend.answers['POST /auth/code'] = () => answer(rig.backend.now());
  rig.movePhoneClock(10 * MINUTE);
  await rig.launch();
  fireEvent.changeText(screen.getByLabelText('Phone number'), '7412345');
  await tap('Send code');
  return rig;
}

test.each([
  [
    'a new code',
    /^We sent a code by SMS/,
    (now) => ({ phone: '+5977412345', resendAt: new Date(now + 40 * SECOND) }),
  ],
  [
    'a code sent a moment ago',
    /^No new code was sent/,
    () => ({ status: 429, error: { code: 'resend_too_soon', details: { retryAfterSeconds: 40 } } }),
  ],
])(
  "%s is called that, and its resend timer runs on the server's clock",
  async (_, words, answer) => {
    await askForCode(answer);
    expect(screen.getByText(words)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Resend code in 40 s' })).toBeDisabled();
    await pass(41 * SECOND);
    expect(screen.getByRole('button', { name: 'Resend code' })).toBeEnabled();
  },
);

test('after a failed SMS, a code that arrives late can still be entered', async () => {
  await askForCode(() => ({ status: 503, error: { code: 'sms_failed' } }));
  expect(screen.getByText(/We could not send the SMS/)).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility.mock.lastCall[0]).toMatch(/could not send/);
  await tap('I have a code');
  expect(screen.getByLabelText('6-digit code')).toBeOnTheScreen();
  expect(screen.queryByText(/We sent a code/)).toBeNull();
});

test('a code whose reply was lost is sent again with the same key', async () => {
  const { backend } = await askForCode((now) => ({ phone: '+5977412345', resendAt: now }));
  backend.answers['POST /auth/verify'] = losingReply(() => {
    backend.answers['POST /auth/verify'] = () => ({ token: 'Mo', user: riderNamed('Mo') });
  });
  fireEvent.changeText(screen.getByLabelText('6-digit code'), '482913');
  await pass(SECOND);
  await tap('Try again');
  await pass();

  const [first, second] = backend.sent('POST /auth/verify');
  expect(first.key).toEqual(expect.any(String));
  expect(second.key).toBe(first.key);
  expect(screen.getByText('Hello, Mo')).toBeOnTheScreen();
});

test("a phone's key outlasts a sign-out, and goes with the next request and its code", async () => {
  const rig = await createRig();
  const [asked, verified] = [
    jest.fn(() => ({})),
    jest.fn(() => ({ token: 'Mo', user: riderNamed('Mo'), deviceKey: 'key' })),
  ];
  Object.assign(rig.backend.answers, {
    'POST /auth/code': asked,
    'POST /auth/verify': verified,
    'POST /auth/sign-out': () => ({}),
  });
  await rig.launch();
  const { requestCode, signIn, signOut } = rig.app.account;

  for (const step of [signOut, signIn, signOut, requestCode, signIn]) {
    await act(async () => {
      step('+5977412345', '482913');
    });
    await pass();
  }
  for (const call of [asked, verified]) expect(call.mock.lastCall[0].body.deviceKey).toBe('key');
});
