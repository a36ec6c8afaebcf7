import { DAY, MINUTE } from '@tyari/common/limits.js';
import { ok } from '../../../dev/apiClient.js';
import { refusal, worldPerTest } from '../../../test/support/jestWorld.js';
import { HERMITAGE_MALL, TORARICA } from '../../../test/support/places.js';
import { COSTS } from '../../middlewares/costs.js';
import { routesOf } from './routeTable.js';

const world = worldPerTest({ now: '2027-01-31T12:00:00Z', env: { REQUESTS_PER_MINUTE: '15' } });

const TOO_MANY = refusal(429, 'too_many_requests');

const askQuote = (rider) => rider.post('/quotes', { pickup: TORARICA, dropoff: HERMITAGE_MALL });
const askNearest = (rider, { lat, lng }) => rider.get(`/cars/nearest?lat=${lat}&lng=${lng}`);
const atOnce = (count, call) => Promise.all(Array.from({ length: count }, call));

test('every path with a cost is a route', () => {
  const paths = routesOf(world.app).map(({ path }) => path);
  expect([...COSTS.keys()].filter((path) => !paths.includes(path))).toEqual([]);
});

test('a rider who has spent their quotes can do all else, and others can still ask', async () => {
  const [greedy, other] = await Promise.all([world.addRider(), world.addRider()]);
  const [{ quote }] = await atOnce(3, () => ok(askQuote(greedy)));

  expect(await askQuote(greedy)).toMatchObject(TOO_MANY);
  await ok(askNearest(greedy, TORARICA));
  await ok(greedy.post('/rides', { quoteId: quote.id }));
  await ok(askQuote(other));
});

test("a rider's quotes for a day are those of ten minutes", async () => {
  const rider = await world.addRider();
  for (let minute = 0; minute < 10; minute++) {
    await atOnce(3, () => ok(askQuote(rider)));
    world.clock.advance(MINUTE);
  }
  expect(await askQuote(rider)).toMatchObject(TOO_MANY);

  world.clock.advance(DAY / 2);
  expect((await askQuote(rider)).status).toBe(200);
});

test("one rider's burst is routed a quote at a time, and holds no one else up", async () => {
  const [greedy, other] = await Promise.all([world.addRider(), world.addRider()]);
  const { route } = world.routeEngine;
  const order = [];
  world.routeEngine.route = async (from, to) => {
    if (from.lat !== TORARICA.lat) return route(from, to);
    order.push('start');
    await other.quote({ pickup: HERMITAGE_MALL, dropoff: TORARICA });
    order.push('end');
    return route(from, to);
  };

  await atOnce(3, () => ok(askQuote(greedy)));
  expect(order).toEqual(['start', 'end', 'start', 'end', 'start', 'end']);
});

test('unknown paths and unreadable bodies count against their address', async () => {
  for (let pair = 0; pair < (15 * 20) / 2; pair++) {
    expect((await world.stranger.get('/no-such-page')).status).toBe(404);
    expect((await world.stranger.post('/auth/code', Buffer.from('{"cut'))).status).toBe(400);
  }
  expect(await world.stranger.get('/no-such-page')).toMatchObject(TOO_MANY);
});

test('the nearest car to a spot outside the service area takes no routing', async () => {
  const [rider] = await Promise.all([world.addRider(), world.addDriver()]);
  world.routeEngine.drivesToEach = () => Promise.reject(new Error('Routed'));

  expect(await ok(askNearest(rider, { lat: 5.5, lng: -55.2 }))).toEqual({ pickupSeconds: null });
});
