import { screen } from '@testing-library/react-native';
import { MINUTE, SECOND } from '@tyari/common/limits.js';
import { Linking } from 'react-native';
import { createRig, pass, PICKUP, tap } from './riderRig.js';

jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));

let rig;
beforeEach(async () => {
  rig = await createRig();
});

describe('Emergency', () => {
  const ALERTED = 'Dispatch has been alerted.';
  let dial;
  beforeEach(async () => {
    dial = jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue();
    rig.moveRide('in_progress');
    await rig.launch();
    await pass(SECOND);
  });

  test('alerts the desk before the phone has a position, and sends that after it', async () => {
    let found;
    rig.location.current.mockReturnValue(new Promise((resolve) => (found = resolve)));
    await tap(/Emergency/);
    expect(screen.getByText(ALERTED)).toBeOnTheScreen();

    found(PICKUP);
    await pass();
    const [first, second] = rig.backend.sent('POST /alarms');
    expect(first.body).toEqual({ ageMs: 0 });
    expect(second).toMatchObject({ key: first.key, body: { lat: PICKUP.lat, lng: PICKUP.lng } });
  });

  test('with no data it dials at once, and the alarm follows, also after a restart with no socket', async () => {
    rig.backend.reachable = false;
    await tap(/Emergency/);
    expect(dial.mock.calls).toEqual([['tel:115']]);
    await pass(10 * SECOND);
    expect(screen.getByText('Trying to alert dispatch…')).toBeOnTheScreen();

    Object.assign(rig.backend, { reachable: true, socketsBlocked: true });
    await rig.launch();
    await pass(SECOND);
    expect(rig.backend.sent('POST /alarms')[0].body.ageMs).toBeGreaterThanOrEqual(10 * SECOND);
    expect(screen.getByText(ALERTED)).toBeOnTheScreen();
  });

  test('outlasts an app that is killed as the call starts', async () => {
    await pass(5 * SECOND);
    await rig.hear({ type: 'driver.location', rideId: 'ride-1', ...rig.car() });
    rig.backend.reachable = false;
    await tap(/Emergency/);

    rig.backend.reachable = true;
    await rig.launch();
    await pass(SECOND);
    expect(screen.getByText(ALERTED)).toBeOnTheScreen();
  });
});

test('a closed banner stays closed, and the next one shows until it expires, offline too', async () => {
  function announce(id, words) {
    const expiresAt = new Date(rig.backend.now() + MINUTE);
    rig.backend.answers['GET /announcement'] = () => ({
      announcement: { id, expiresAt, ...words },
    });
  }
  announce('first', { en: 'Rain', nl: 'Regen' });
  await rig.launch();
  expect(screen.getByText('Rain')).toBeOnTheScreen();
  await tap('Close');
  await pass(2 * SECOND);
  await rig.launch();
  expect(screen.queryByText('Rain')).toBeNull();

  announce('second', { en: null, nl: 'Wateroverlast' });
  await rig.hear({ type: 'service.changed' });
  expect(screen.getByText('Wateroverlast')).toBeOnTheScreen();
  rig.backend.reachable = false;
  await pass(MINUTE + SECOND);
  expect(screen.queryByText('Wateroverlast')).toBeNull();
});

test.each([
  ['2027-01-16T02:00:00Z', 'Cars expected from 23:00'],
  ['2027-01-16T09:00:00Z', 'Cars expected tomorrow from 06:00'],
  ['2027-01-18T09:00:00Z', 'Cars expected on 18 Jan 2027 from 06:00'],
  [null, 'No car free right now'],
])('with cars expected at %s, Home says "%s"', async (expectedAt, words) => {
  rig.backend.answers['GET /cars/nearest'] = () => ({ pickupSeconds: null });
  rig.backend.answers['GET /cars/expected'] = () => ({ expectedAt });
  await rig.launch();
  await pass(SECOND);
  await pass();
  expect(screen.getByText(words)).toBeOnTheScreen();
});
