import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { SECOND } from '@tyari/common/limits.js';
import { createRig, pass, tap } from './riderRig.js';
import { riderNamed } from './scriptedBackend.js';

const SIGNED_OUT = { status: 401, error: { code: 'signed_out' } };

let rig;
beforeEach(async () => {
  rig = await createRig();
});

test('a keychain that fails to read signs no one out', async () => {
  const read = rig.secureStorage.get.getMockImplementation();
  rig.secureStorage.get.mockRejectedValue(new Error('The keychain is locked'));
  await rig.launch();
  expect(screen.queryByText('Send code')).toBeNull();

  rig.secureStorage.get.mockImplementation(read);
  await tap('Try again');
  expect(screen.getByText('Hello, Anjali')).toBeOnTheScreen();
});

test.each([
  ['ride', () => ({ ride: rig.moveRide('en_route') })],
  ['401', () => SIGNED_OUT],
])("the last rider's late %s does not reach the next", async (_, lateReply) => {
  const waiting = [];
  rig.backend.answers['GET /rides/current'] = ({ token }) =>
    token === 'Anjali' ? new Promise((answer) => waiting.push(answer)) : { ride: null };
  await rig.launch();
  await act(rig.app.account.signOut);
  await act(() => rig.app.session.begin({ token: 'Dewi', user: riderNamed('Dewi') }));

  waiting.forEach((answer) => answer(lateReply()));
  await pass(3 * SECOND);
  expect(waiting).not.toEqual([]);
  expect(screen.getByText('Hello, Dewi')).toBeOnTheScreen();
  expect(await AsyncStorage.getAllKeys()).toEqual(['tyari.cache.Dewi']);
});

test('a sign-out with no signal reaches the server later, which ends its pushes', async () => {
  await rig.launch();
  rig.backend.reachable = false;
  await act(rig.app.account.signOut);
  expect(screen.getByText('Send code')).toBeOnTheScreen();

  rig.backend.reachable = true;
  await rig.launch();
  await rig.launch();
  expect(rig.backend.sent('POST /auth/sign-out')).toMatchObject([{ token: 'Anjali' }]);
});

test('deleting the account leaves nothing on the phone', async () => {
  await rig.launch();
  await pass(3 * SECOND);
  await act(rig.app.account.requestDeletion);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(rig.sharing.removeFiles).toHaveBeenCalled();
});

test('a session that the server has ended returns to sign-in, and says so', async () => {
  rig.backend.answers['GET /me'] = () => SIGNED_OUT;
  await rig.launch();
  expect(screen.getByText(/Your session has ended/)).toBeOnTheScreen();
});

test('someone from operations is pointed to the admin', async () => {
  rig.backend.answers['GET /me'] = () => ({ user: { ...riderNamed('Anjali'), role: 'ops' } });
  await rig.launch();
  expect(screen.getByText('http://127.0.0.1/admin/')).toBeOnTheScreen();
});

test('a screen that crashes is reported, and can be opened again', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const crash = new Error('No map');
  rig.Map.mockImplementation(() => {
    throw crash;
  });
  await rig.launch();
  logged.mockRestore();
  expect(rig.crashReporter.report).toHaveBeenCalledWith(crash);

  rig.Map.mockImplementation(() => null);
  await tap('Try again');
  expect(screen.getByText('Hello, Anjali')).toBeOnTheScreen();
});
