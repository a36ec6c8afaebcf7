import { fireEvent, screen } from '@testing-library/react-native';
import { SECOND } from '@tyari/common/limits.js';
import { Linking } from 'react-native';
import { createRig, pass, tap } from './riderRig.js';

let rig;
beforeEach(async () => {
  rig = await createRig();
  Linking.openURL.mockResolvedValue(true);
});

async function follow(name) {
  await pass(SECOND);
  fireEvent.press(screen.getByRole('link', { name }));
  return Linking.openURL.mock.lastCall[0];
}

test("sign-in links the privacy notice, in the app's language", async () => {
  await rig.secureStorage.remove('session');
  await rig.launch();
  await tap(/Nederlands/);
  expect(await follow('Privacyverklaring')).toBe('http://127.0.0.1/privacy?lang=nl');
});

test('Account links the privacy notice', async () => {
  await rig.launch();
  await tap('Account');
  expect(await follow(/Privacy notice/)).toBe('http://127.0.0.1/privacy?lang=en');
});

test('a cancelled call sheet is no error, but a device that cannot call gets the number', async () => {
  await rig.launch();
  await tap('Account');
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));

  Linking.canOpenURL.mockResolvedValue(true);
  await tap(/Call dispatch/);
  await pass(SECOND);
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+597471234');
  expect(screen.queryByText(/cannot make calls/)).toBeNull();

  Linking.canOpenURL.mockResolvedValue(false);
  await tap(/Call dispatch/);
  expect(screen.getByText(/cannot make calls/)).toBeOnTheScreen();
});
