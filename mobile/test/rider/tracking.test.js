import { screen } from '@testing-library/react-native';
import { MINUTE, SECOND } from '@tyari/common/limits.js';
import { Linking } from 'react-native';
import { nearestTurn } from '../../src/components/map/carMotion.js';
import { Text } from '../../src/components/Text.js';
import { carToFrame } from '../../src/screens/rider/ride/framing.js';
import { createRig, pass, tap } from './riderRig.js';
import { losingReply } from './scriptedBackend.js';

jest.mock('../../src/components/Text.js', () => ({
  Text: jest.fn(jest.requireActual('../../src/components/Text.js').Text),
}));

const RECEIPT = { number: 'TY-1', lines: [], total: '12.06', paidAt: '2027-01-15T02:30:00.000Z' };

let rig;
beforeEach(async () => {
  rig = await createRig();
  rig.moveRide('en_route');
});

const hearCar = (changes) =>
  rig.hear({ type: 'driver.location', rideId: 'ride-1', ...rig.car(changes) });

test('a new car position renders only the marker and the ETA', async () => {
  await rig.launch();
  await pass(5 * SECOND);
  jest.clearAllMocks();

  await hearCar({ lat: 5.8295, etaSeconds: 240 });
  await pass(2.5 * SECOND);
  const halfway = rig.MapMarker.mock.lastCall[0].point;
  await pass(3 * SECOND);

  expect(Text.mock.calls.map(([props]) => props.children)).toEqual(['4\u00a0min', '05:04']);
  expect(rig.Map).not.toHaveBeenCalled();
  expect(halfway.lat).toBeCloseTo(5.82975, 4);
  expect(rig.MapMarker.mock.lastCall[0].point.lat).toBeCloseTo(5.8295, 4);
});

test('the camera waits until the car has come much nearer, or leaves the view', () => {
  const at = (lat) => rig.car({ lat });
  const framedAfter = (from, to) =>
    carToFrame(rig.backend.ride, at(5.83), { from: at(from), to: at(to) }).lat;
  expect(framedAfter(5.83, 5.8305)).toBe(5.83);
  expect(framedAfter(5.828, 5.825)).toBe(5.83);
  expect(framedAfter(5.825, 5.824)).toBe(5.825);
  expect(framedAfter(5.8305, 5.832)).toBe(5.832);
});

test('the car turns the short way round', () => {
  expect([nearestTurn(350, 10), nearestTurn(10, 350), nearestTurn(370, 90)]).toEqual([
    370, -10, 450,
  ]);
});

test.each([-10, 10])(
  '"Updating…" shows after 60 s on a phone that is %i minutes off',
  async (minutes) => {
    rig.movePhoneClock(minutes * MINUTE);
    await rig.launch();
    await pass(58 * SECOND);
    expect(screen.queryByText('Updating…')).toBeNull();
    await pass(3 * SECOND);
    expect(screen.getAllByText('Updating…')).toHaveLength(2);
    await hearCar();
    expect(screen.queryByText('Updating…')).toBeNull();
  },
);

test('an older state or position that arrives late changes nothing', async () => {
  const [oldRide, oldCar] = [rig.backend.ride, rig.car()];
  await rig.launch();
  await rig.hear({
    type: 'ride.state',
    ride: rig.moveRide('in_progress', { car: rig.car({ etaSeconds: 600 }) }),
  });
  await rig.hear({ type: 'ride.state', ride: oldRide });
  await hearCar(oldCar);
  expect(screen.getByText('On the trip')).toBeOnTheScreen();
  expect(screen.getByText('10 min')).toBeOnTheScreen();
});

test.each(
  [
    ['requested', 'Finding a driver'],
    ['arrived', 'Driver has arrived'],
    ['awaiting_payment', 'Awaiting payment'],
    ['no_driver', 'No drivers available'],
    [
      'cancelled',
      'Dispatch cancelled this ride. Reason: Flooded',
      { cancelledBy: 'ops', cancelReason: 'Flooded' },
    ],
    ['completed', '14 Jan 2027, 23:30', { receipt: RECEIPT }],
  ].map(([status, words, changes]) => ({ status, words, changes })),
)(
  'a ride that became $status while the app was closed opens on "$words"',
  async ({ status, words, changes }) => {
    await rig.launch();
    await pass(2 * SECOND);
    rig.moveRide(status, changes);
    await rig.launch();
    expect(screen.getByText(words)).toBeOnTheScreen();
  },
);

test.each([
  ['wit', 'White'],
  ['Pearl white', 'Pearl white'],
])('a car whose colour was typed as "%s" is %s to an English reader', async (colour, shown) => {
  rig.moveRide('en_route', { vehicle: { model: 'Leaf', plate: 'PE 1001', colour } });
  await rig.launch();
  expect(screen.getByText(`Leaf · ${shown}`)).toBeOnTheScreen();
});

test('a change of driver is said in words', async () => {
  await rig.launch();
  await rig.hear({
    type: 'ride.state',
    ride: rig.moveRide('requested', { reassigned: true, car: null }),
  });
  expect(screen.getByText(/We are finding you another/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('The car')).toBeNull();
  await rig.hear({ type: 'ride.state', ride: rig.moveRide('assigned', { reassigned: true }) });
  expect(screen.getByText(/You have a new driver/)).toBeOnTheScreen();
});

test('Searching says when the ride waits for a finishing car, and only then', async () => {
  rig.moveRide('requested', { awaitsFinishingCar: true, car: null });
  await rig.launch();
  expect(screen.getByText(/reach you soonest is just finishing a trip/)).toBeOnTheScreen();
  const ride = rig.moveRide('requested', { awaitsFinishingCar: false, car: null });
  await rig.hear({ type: 'ride.state', ride });
  expect(screen.getByText(/can take up to 3 minutes/)).toBeOnTheScreen();
});

test('a tapped push brings up the ride from another screen', async () => {
  await rig.launch();
  await tap('History');
  rig.moveRide('arrived');
  await rig.tapPush({ event: 'driver_arrived', rideId: 'ride-1' });
  expect(screen.getByText('Driver has arrived')).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'History' })).toBeNull();
});

test('Call dials the work number, or else dispatch, and Emergency 115, but no stray tap does', async () => {
  const dial = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await rig.launch();
  Linking.canOpenURL.mockResolvedValueOnce(false);
  await tap(/Emergency/);
  expect(dial).not.toHaveBeenCalled();
  await pass(SECOND);
  await tap('Call dispatch');
  await rig.hear({
    type: 'ride.state',
    ride: rig.moveRide('arrived', { workPhone: '+5978000001' }),
  });
  await tap('Call driver');
  dial.mockRejectedValueOnce(new Error('No phone app'));
  Linking.canOpenURL.mockResolvedValueOnce(false);
  await tap(/Emergency/);
  expect(dial.mock.calls.flat()).toEqual(['tel:+597471234', 'tel:+5978000001', 'tel:115']);
  expect(screen.getByText(/Dial 115 on a phone/)).toBeOnTheScreen();
});

test('a share link can be stopped while another driver is being found', async () => {
  rig.moveRide('requested', { reassigned: true, shared: true, car: null });
  await rig.launch();
  await tap('Stop sharing');
  expect(rig.backend.sent('DELETE /rides/ride-1/share')).toHaveLength(1);
  expect(screen.queryByText('Shared live')).toBeNull();
});

test('a message that arrived closes its dialog, though the reply was lost', async () => {
  rig.moveRide('arrived');
  rig.backend.answers['POST /rides/ride-1/messages'] = losingReply(({ body: { code } }) =>
    rig.moveRide('arrived', { messages: [{ from: 'rider', code, at: new Date() }] }),
  );
  await rig.launch();
  await tap('Message your driver');
  await tap('Coming out now');
  await pass();
  expect(screen.getByText(/You, .*: Coming out now/)).toBeOnTheScreen();
  expect(screen.queryByText(/try again/)).toBeNull();
});
