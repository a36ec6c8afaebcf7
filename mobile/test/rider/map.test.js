import { act, fireEvent, screen } from '@testing-library/react-native';
import { encodeRoute } from '@tyari/common/geo.js';
import { MINUTE, SECOND } from '@tyari/common/limits.js';
import { pickupChosen, selectPickup } from '../../src/store/pickupSlice.js';
import { createRig, pass, PICKUP } from './riderRig.js';

const HOUSE = { lat: 5.825, lng: -55.16, label: 'Keizerstraat 118' };

let rig;
beforeEach(async () => {
  rig = await createRig();
});

const map = () => rig.Map.mock.lastCall[0];
const layOutCard = (holding) =>
  fireEvent(screen.getByText(holding), 'layout', {
    nativeEvent: { layout: { y: 600, height: 240 } },
  });

test('with no style yet the map is blank, then gets one, and keeps it for offline', async () => {
  const style = { version: 8, name: 'Tyari light' };
  rig.backend.answers['GET /map/style.json'] = () => ({ status: 503 });
  await rig.launch();
  expect(map().mapStyle.layers.map(({ id }) => id)).toEqual(['blank', 'base-water-name']);

  rig.backend.answers['GET /map/style.json'] = () => style;
  await pass(MINUTE);
  expect(map().mapStyle).toEqual(style);

  rig.backend.reachable = false;
  await rig.launch();
  expect(map().mapStyle).toEqual(style);
});

test("Tracking draws and frames the car's newest way to the pickup, until it has arrived", async () => {
  const wayVia = (lng) => encodeRoute([rig.car(), { lat: 5.825, lng }, PICKUP]);
  const drawnVia = () =>
    map().layers.find(({ id }) => id === 'approach')?.data.features[0].geometry.coordinates[1][0];
  const sendWay = (driverId, lng) =>
    rig.hear({ type: 'ride.approach', rideId: 'ride-1', driverId, approachGeometry: wayVia(lng) });

  rig.moveRide('en_route', { approachGeometry: wayVia(-55.16) });
  await rig.launch();
  layOutCard('Ravi Kensmil');
  expect(drawnVia()).toBe(-55.16);

  await sendWay('ravi', -55.17);
  await sendWay('an-earlier-driver', -55.18);
  expect(drawnVia()).toBe(-55.17);
  expect(map().camera.bounds[0]).toBe(-55.17);

  await rig.hear({ type: 'ride.state', ride: rig.moveRide('arrived') });
  expect(map().layers.map(({ id }) => id)).toEqual(['walks', 'route']);
});

describe('the pickup on Home', () => {
  const pickup = () => selectPickup(rig.app.store.getState());

  beforeEach(async () => {
    await rig.launch();
    act(() => void rig.app.store.dispatch(pickupChosen(HOUSE)));
    layOutCard(HOUSE.label);
    await gesture([[0, 15, false]]);
  });

  /** Each frame is `[pixels east of the house at zoom 15, zoom, byUser]`. */
  async function gesture(frames) {
    for (const [pixels, zoom, byUser = true] of frames) {
      const centre = { lat: HOUSE.lat, lng: HOUSE.lng + (pixels * 360) / 2 ** 24 };
      act(() => map().onViewChange({ centre, zoom, byUser, settled: false }));
    }
    await pass(SECOND);
  }

  // prettier-ignore
  test.each([
    ['a double tap beside the pin', [[30, 15.5], [60, 16]]],
    ['a pinch whose fingers slide', [[15, 15], [90, 16], [95, 16]]],
    ['a zoom past the limit', [[0, 15]]],
  ])('stays through %s, and returns under the pin at the new zoom', async (_, frames) => {
    await gesture(frames);
    expect(pickup()).toEqual(HOUSE);
    expect(map().camera).toMatchObject({ centre: { lng: HOUSE.lng }, zoom: undefined });
  });

  // prettier-ignore
  test.each([
    ['a small drag', [[8, 15]]],
    ['a fling', [[1, 15], [200, 15, false]]],
    ['a drag that runs into a pinch', [[200, 15], [210, 16]]],
  ])('moves with %s', async (_, frames) => {
    await gesture(frames);
    expect(pickup().lng).toBeCloseTo(HOUSE.lng + (frames.at(-1)[0] * 360) / 2 ** 24, 7);
  });

  test('stays through a zoom that follows a drag, before the tiles have loaded', async () => {
    await gesture([[200, 15]]);
    const dragged = pickup();
    await gesture([[260, 16]]);
    expect(pickup()).toEqual(dragged);
  });
});
