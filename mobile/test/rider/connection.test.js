import NetInfo from '@react-native-community/netinfo';
import { screen } from '@testing-library/react-native';
import { MINUTE, SECOND } from '@tyari/common/limits.js';
import axios from 'axios';
import { createRig, pass, tap } from './riderRig.js';

let rig;
beforeEach(async () => {
  rig = await createRig();
  rig.moveRide('en_route');
});

const banner = () => screen.queryByText(/You are offline/);

async function netInfoSays(isConnected) {
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: isConnected });
  await pass();
}

test('only our server decides whether the phone is online', async () => {
  await rig.launch();
  await netInfoSays(false);
  expect(banner()).toBeNull();

  rig.backend.reachable = false;
  await netInfoSays(true);
  expect(banner()).toBeOnTheScreen();

  rig.backend.reachable = true;
  await pass(5 * SECOND);
  expect(banner()).toBeNull();
});

test("a Wi-Fi portal's page counts as offline, and its 401 signs no one out", async () => {
  axios.defaults.adapter = async () => ({ status: 401, data: '<h1>Log in</h1>', headers: {} });
  rig.backend.socketsBlocked = true;
  await rig.launch();
  expect(banner()).toBeOnTheScreen();
  expect(screen.getByText('Hello, Anjali')).toBeOnTheScreen();
});

test('a socket that died silently is replaced, and the ride catches up', async () => {
  await rig.launch();
  rig.backend.sockets[0].dead = true;
  rig.moveRide('arrived');
  await pass(32 * SECOND);
  expect(rig.backend.sockets).toHaveLength(2);
  expect(screen.getByText('Driver has arrived')).toBeOnTheScreen();
});

test('catching up is tried again when the server fails it', async () => {
  const { answers } = rig.backend;
  const working = answers['GET /rides/current'];
  answers['GET /rides/current'] = () => ({ status: 503, error: { code: 'unavailable' } });
  await rig.launch();
  answers['GET /rides/current'] = working;
  await pass(11 * SECOND);
  expect(screen.getByText('Driver on the way')).toBeOnTheScreen();
});

test('a ride makes no request while the socket is up', async () => {
  await rig.launch();
  rig.backend.calls.length = 0;
  await pass(20 * MINUTE);
  expect(rig.backend.calls).toEqual([]);
});

test('on a network that blocks sockets the ride is asked for instead', async () => {
  rig.backend.socketsBlocked = true;
  await rig.launch();
  rig.moveRide('arrived');
  await pass(11 * SECOND);
  expect(screen.getByText('Driver has arrived')).toBeOnTheScreen();
});

test('a slow server shows a spinner, and after 15 s the reason', async () => {
  rig.backend.answers['POST /rides/ride-1/cancel'] = () => new Promise(() => {});
  await rig.launch();
  await pass(SECOND);
  await tap('Cancel');
  await tap('Cancel ride');
  await pass(14.5 * SECOND);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  await pass(SECOND);
  expect(screen.getByText(/took too long/)).toBeOnTheScreen();
  expect(screen.getByText('Driver on the way')).toBeOnTheScreen();
});
