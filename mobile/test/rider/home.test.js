import { act, screen } from '@testing-library/react-native';
import { MINUTE, SECOND } from '@tyari/common/limits.js';
import { pickupChosen } from '../../src/store/pickupSlice.js';
import { createRig, DROPOFF, pass, tap } from './riderRig.js';

let rig;
beforeEach(async () => {
  rig = await createRig();
});

async function leaveFor(ms) {
  await rig.moveApp('background');
  await pass(ms);
  await rig.moveApp('active');
}

test('a position outside the service area says so, until operations widen the area', async () => {
  const serveUpTo = (east) => {
    const ring = [
      [-56, 5],
      [east, 5],
      [east, 6],
      [-56, 6],
      [-56, 5],
    ];
    rig.backend.answers['GET /service'] = () => ({
      areas: [{ polygon: { type: 'Polygon', coordinates: [ring] } }],
    });
  };
  serveUpTo(-55.2);
  await rig.launch();
  expect(screen.getByText('Outside service area')).toBeOnTheScreen();

  serveUpTo(-55);
  await rig.hear({ type: 'service.changed' });
  expect(screen.queryByText('Outside service area')).toBeNull();
});

test('a chosen pickup outlasts a glance at another app, but not a long absence', async () => {
  await rig.launch();
  act(() => void rig.app.store.dispatch(pickupChosen(DROPOFF)));
  await leaveFor(MINUTE);
  expect(screen.getByText(DROPOFF.label)).toBeOnTheScreen();
  await leaveFor(11 * MINUTE);
  expect(screen.getByText('Waterkant')).toBeOnTheScreen();
});

test('with location switched off the rider types the pickup, and is not asked again', async () => {
  rig.location.current.mockRejectedValue(new Error('Location is off'));
  await rig.launch();
  await leaveFor(0);
  expect(screen.getByText('Enter pickup address')).toBeOnTheScreen();
  expect(rig.location.current).toHaveBeenCalledTimes(1);
});

test('an approximate position never becomes the pickup', async () => {
  rig.location.permission.mockResolvedValueOnce('approximate');
  await rig.launch();
  expect(screen.getByText('Precise location is off for Tyari')).toBeOnTheScreen();
  expect(screen.getByText('Enter pickup address')).toBeOnTheScreen();

  await leaveFor(0);
  expect(screen.getByText('Waterkant')).toBeOnTheScreen();
});

test('History is kept for offline before it is ever opened, and older pages follow', async () => {
  const ride = rig.moveRide('no_driver');
  rig.backend.answers['GET /rides'] = ({ params: { cursor } }) => {
    const page = cursor ?? 1;
    return {
      rides: [
        { ...ride, id: `ride-of-page-${page}`, dropoff: { ...DROPOFF, label: `Page ${page}` } },
      ],
      nextCursor: page < 6 ? page + 1 : null,
    };
  };
  await rig.launch();
  await pass(MINUTE);
  rig.backend.reachable = false;
  await rig.launch();
  await tap('History');
  expect(screen.getAllByText(/^Page/)).toHaveLength(5);

  rig.backend.reachable = true;
  await pass(MINUTE);
  await tap('Show older rides');
  expect(screen.getAllByText(/^Page/)).toHaveLength(6);
  expect(screen.queryByText('Show older rides')).toBeNull();
});

test('a place whose reply was lost shows after a restart, however fresh the list on the phone', async () => {
  await rig.launch();
  await pass(2 * SECOND);
  const savedPlaces = [{ id: 'gym', kind: 'other', name: 'Gym', place: DROPOFF }];
  rig.backend.answers['GET /me/places'] = () => ({ savedPlaces });

  await rig.launch();
  await pass(SECOND);
  expect(screen.getByText('Gym')).toBeOnTheScreen();
});
