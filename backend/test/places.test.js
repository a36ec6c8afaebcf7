import { MOST_SAVED_PLACES } from '@tyari/common/limits.js';
import { ok } from '../../dev/apiClient.js';
import { refusal, worldPerTest } from '../../test/support/jestWorld.js';
import { HERMITAGE_MALL, TORARICA } from '../../test/support/places.js';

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
  expect(await ok(rider.get('/places?q='))).toEqual({ places: [] });
  expect(await rider.get(`/places?q=${'a'.repeat(101)}`)).toMatchObject(
    refusal(400, 'invalid_input'),
  );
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
