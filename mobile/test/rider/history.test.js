import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { PAGE_SIZE, SECOND } from '@tyari/common/limits.js';
import { createRig, pass, tap } from './riderRig.js';

let rig;
let rides;

beforeEach(async () => {
  rig = await createRig();
  rides = [];
  rig.backend.answers['GET /rides'] = ({ params: { cursor } }) => {
    const older = rides.slice(rides.findIndex(({ id }) => id === cursor) + 1);
    const page = older.slice(0, PAGE_SIZE);
    return { rides: page, nextCursor: older.length > PAGE_SIZE ? page.at(-1).id : null };
  };
});

function addRides(count) {
  const added = Array.from({ length: count }, (_, index) =>
    rig.moveRide('no_driver', { id: `past-${rides.length + index}` }),
  );
  rides = [...added.toReversed(), ...rides];
  return added;
}

const idsOf = (list) => list.map(({ id }) => id);

function storedIds() {
  const { query } = rig.app.rider.history;
  return idsOf(query.select(rig.app.queryClient.getQueryData(query.queryKey)).rides);
}

test('45 rides stored one by one all outlast a refresh, which takes one call', async () => {
  await rig.launch();
  act(() => addRides(45).forEach(rig.app.rider.rides.remember));
  rig.backend.calls.length = 0;
  await tap('History');
  expect(rig.backend.sent('GET /rides')).toHaveLength(1);

  await pass(2 * SECOND);
  rig.backend.reachable = false;
  await rig.launch();
  expect(storedIds()).toEqual(idsOf(rides));
});

test('rides taken on another phone join the stored ones with no gap, and older ones follow', async () => {
  addRides(110);
  await rig.launch();
  expect(storedIds()).toHaveLength(100);

  addRides(25);
  await tap('History');
  expect(storedIds()).toEqual(idsOf(rides.slice(0, 125)));
  await tap('Show older rides');
  expect(storedIds()).toEqual(idsOf(rides));
});

test('a failed refresh is said above the rides, and can be tried again', async () => {
  addRides(3);
  await rig.launch();
  const working = rig.backend.answers['GET /rides'];
  rig.backend.answers['GET /rides'] = () => ({ status: 500, error: { code: 'server_error' } });
  await tap('History');
  const [first, ...cards] = screen.getAllByText(/could not be refreshed|No drivers available/);
  expect(first).toHaveTextContent('History could not be refreshed');
  expect(cards).toHaveLength(3);

  rig.backend.answers['GET /rides'] = working;
  await tap('Try again');
  expect(screen.queryByText(/could not be refreshed/)).toBeNull();
});

test('the History that version 1.0.0 saved opens offline, and is refreshed whole', async () => {
  addRides(45);
  const saved = {
    queryKey: ['kept', 'history'],
    queryHash: '["kept","history"]',
    queryType: 'infinite',
    state: {
      status: 'success',
      dataUpdatedAt: Date.now(),
      data: { pages: [{ rides, nextCursor: null }], pageParams: [null] },
    },
  };
  await AsyncStorage.setItem(
    'tyari.cache.Anjali',
    JSON.stringify({
      buster: '',
      timestamp: Date.now(),
      clientState: { mutations: [], queries: [saved] },
    }),
  );
  rig.backend.reachable = false;
  await rig.launch();
  expect(storedIds()).toHaveLength(45);

  addRides(1);
  rig.backend.reachable = true;
  await pass(10 * SECOND);
  await tap('History');
  expect(storedIds()).toEqual(idsOf(rides));
});
