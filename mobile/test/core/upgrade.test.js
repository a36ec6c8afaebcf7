import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SECOND } from '@tyari/common/limits.js';
import { createApp } from '../../src/createApp.js';
import { createServices } from '../../src/services/createServices.js';
import { createPretendPhone } from '../pretendPhone.js';
import { installScriptedTransport } from '../scriptedTransport.js';
// What version 1.0.0 wrote on two phones, running against its own server. Never edit it.
import STORED from './stored-by-1.0.0.json';

const wait = () => act(() => jest.advanceTimersByTimeAsync(SECOND));

async function tap(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await wait();
}

function expectShown(...texts) {
  for (const text of texts) expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
}

/** With no signal, the screens can show only what was stored. */
async function openOffline({ session, storage }) {
  const server = Object.assign(installScriptedTransport(), { reachable: false });
  const { platform, killApp } = await createPretendPhone(server);
  killApp();
  await platform.secureStorage.set('session', JSON.stringify(session));
  for (const [key, value] of Object.entries(storage)) {
    await AsyncStorage.setItem(key, JSON.stringify(value));
  }

  const nothing = async () => {};
  const App = createApp(
    createServices({
      ...platform,
      Map: () => null,
      location: {
        permission: async () => 'granted',
        shift: { onFixes() {}, start: nothing, stop: nothing },
      },
      notifications: {
        onOpened() {},
        register: nothing,
        isAllowed: async () => true,
        setAlarm: nothing,
        clearAlarm: nothing,
      },
    }),
  );
  render(<App />);
  await wait();
  await wait();
  return platform;
}

test("a rider's trip, receipts and saved places from version 1.0.0 open", async () => {
  const { crashReporter } = await openOffline(STORED.rider);
  expectShown('On the trip', 'Ravi Kensmil', 'To Hermitage Mall');
  await tap('History');
  await tap(/Completed/);
  expectShown('Paid by card in car', /^TY-0+1$/, 'Smooth ride');
  await tap('Back');
  await tap('Back');
  await tap('Account');
  await tap(/Saved places/);
  expectShown('Oma');
  expect(crashReporter.report).not.toHaveBeenCalled();
});

test("a driver's unsent payment, shift and day from version 1.0.0 open", async () => {
  const { crashReporter } = await openOffline(STORED.driver);
  expectShown(/^Payment of .* saved$/, 'Last ride still open', 'Battery 80%', 'BYD Dolphin');
  await tap(/Today/);
  expectShown('Completed', 'Hermitage Mall', '1 ride');
  expect(crashReporter.report).not.toHaveBeenCalled();
});
