import { MAX_LENGTH, MOST_SAVED_PLACES } from '@tyari/common/limits.js';
import { ok } from '../../../dev/apiClient.js';
import { refusal, worldPerTest } from '../../../test/support/jestWorld.js';
import { HERMITAGE_MALL, northOf, TORARICA } from '../../../test/support/places.js';

const world = worldPerTest();
let rider;

beforeEach(async () => {
  rider = await world.addRider();
});

const save = (kind, name, place = TORARICA) => rider.post('/me/places', { kind, name, place });
const saved = async () => (await ok(rider.get('/me/places'))).savedPlaces;

test('search finds a place, and takes an empty query but not an endless one', async () => {
  expect((await ok(rider.get('/places?q=%20hermitage%20%20MALL'))).places[0]).toMatchObject(
    HERMITAGE_MALL,
  );
  expect(await ok(rider.get('/places?q='))).toMatchObject({ places: [], outside: [] });
  expect(await rider.get(`/places?q=${'a'.repeat(MAX_LENGTH.placeSearch + 1)}`)).toMatchObject(
    refusal(400, 'invalid_input'),
  );
});

const search = (q) => ok(rider.get(`/places?${new URLSearchParams({ q })}`));

test.each([
  ['JAP airport', 'Johan Adolf Pengel International Airport'],
  ['zanderij', 'Zanderij'],
  ['lelydorp', 'Lelydorp'],
  ['meerzorg', 'Meerzorg'],
  ['52.3731, 4.8926', '52.37310, 4.89260'],
])('"%s" is known to lie outside, and gets no quote', async (q, label) => {
  const { places, outside, isBestOutside } = await search(q);
  expect([places, outside[0].label, isBestOutside]).toEqual([[], label, true]);
  await expect(rider.quote({ dropoff: outside[0] })).rejects.toThrow('outside_service_area');
});

test('a long message is searched for its link, and a short link is explained', async () => {
  const message = `${'Kom je me halen? '.repeat(30)}\nhttps://maps.google.com/?q=5.82807,-55.14623`;
  expect((await search(message)).places).toMatchObject([{ lat: 5.82807, lng: -55.14623 }]);
  expect(await search('https://maps.app.goo.gl/Tor4r1ca')).toMatchObject({
    places: [],
    problem: 'short_link',
    message: expect.stringContaining('paste its coordinates'),
  });
});

test('pins far apart are too close if the car would stop at one spot for both', async () => {
  world.routeEngine.route = async (from) => ({ metres: 0, seconds: 0, points: [from, from] });
  await expect(rider.quote()).rejects.toThrow('too_close');
});

test('saved places list Home and Work first, and one of the same name replaces the old', async () => {
  await ok(save('other', 'Gym'));
  await ok(save('work'));
  await Promise.all([ok(save('home')), ok(save('home', 'ignored'))]);
  await ok(save('other', ' GYM', HERMITAGE_MALL));

  expect(await saved()).toMatchObject([
    { kind: 'home', name: null },
    { kind: 'work', name: null },
    { kind: 'other', name: 'GYM', place: HERMITAGE_MALL },
  ]);
});

test('saved places are limited, and only their owner can remove one', async () => {
  for (let count = 0; count < MOST_SAVED_PLACES; count++) await ok(save('other', `Place ${count}`));
  expect(await save('home')).toMatchObject(refusal(409, 'too_many_saved_places'));

  const [{ id }] = await saved();
  await (await world.addRider()).delete(`/me/places/${id}`);
  expect(await saved()).toHaveLength(MOST_SAVED_PLACES);
  await ok(rider.delete(`/me/places/${id}`));
  expect(await saved()).toHaveLength(MOST_SAVED_PLACES - 1);
});

test('without replacing, "oma" is refused beside "Oma", but a repeat succeeds', async () => {
  const add = (name, place) =>
    rider.post('/me/places', { kind: 'other', name, place, replace: false });
  await ok(add('Oma', TORARICA));
  await ok(add('Oma', TORARICA));
  expect(await add('oma', HERMITAGE_MALL)).toMatchObject(refusal(409, 'saved_place_exists'));
  expect(await saved()).toMatchObject([{ name: 'Oma', place: TORARICA }]);
});

test('only its owner renames or moves a saved place, and never onto another', async () => {
  await ok(save('other', 'Oma'));
  const { savedPlace } = await ok(save('other', 'gym'));
  const edit = (changes, as = rider) => as.patch(`/me/places/${savedPlace.id}`, changes);

  await Promise.all([ok(edit({ name: 'Gym' })), ok(edit({ place: HERMITAGE_MALL }))]);
  expect(await edit({ name: ' OMA' })).toMatchObject(refusal(409, 'saved_place_exists'));
  expect(await edit({ name: ' ' })).toMatchObject(refusal(400, 'invalid_input'));
  expect(await edit({ name: 'Mine' }, await world.addRider())).toMatchObject(
    refusal(404, 'not_found'),
  );
  expect(await saved()).toMatchObject([
    { name: 'Gym', place: HERMITAGE_MALL },
    { name: 'Oma', place: TORARICA },
  ]);
});

test("a place's detail is kept in the ride, the share link, recents and saved places", async () => {
  const driver = await world.addDriver();
  const branches = [
    { ...HERMITAGE_MALL, label: 'KFC', detail: 'Lalla Rookhweg, Uitvlugt' },
    { ...northOf(TORARICA, 900), label: 'KFC', detail: 'Wilhelminastraat, Rainville' },
  ];
  for (const dropoff of branches) {
    const { id } = await rider.book({ pickup: { ...TORARICA, detail: null }, dropoff });
    const { url } = await ok(rider.post(`/rides/${id}/share`));
    const { trip } = await ok(world.stranger.get(`${new URL(url).pathname}/trip`));
    const driven = await driver.driveTo('completed');
    expect([trip.dropoff, driven.dropoff, driven.pickup]).toEqual([dropoff, dropoff, TORARICA]);
  }
  expect((await ok(rider.get('/places/recent'))).places).toEqual(branches.toReversed());
  expect((await ok(save('work', null, branches[0]))).savedPlace.place).toEqual(branches[0]);
});
