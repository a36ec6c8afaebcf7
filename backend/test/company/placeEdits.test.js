import { randomUUID } from 'node:crypto';
import { ok } from '../../../dev/apiClient.js';
import { refusal } from '../../../test/support/jestWorld.js';
import { HERMITAGE_MALL, northOf, TORARICA } from '../../../test/support/places.js';
import { deskPerTest } from '../../../test/support/desk.js';

const { world, ops } = deskPerTest();

const { lat, lng } = northOf(TORARICA, 900);
const HOTEL = { name: 'Kolibrie Lodge', otherNames: ['Korke'], category: 'hotel', lat, lng };

const add = async (...request) => (await ok(ops.post('/ops/places', ...request))).place;
const search = async (q) => (await ok(ops.get(`/places?${new URLSearchParams({ q })}`))).places;
const labels = async (q) => (await search(q)).map(({ label }) => label);
const nameAt = async (spot) =>
  (await ok(ops.get(`/places/reverse?lat=${spot.lat}&lng=${spot.lng}`))).place.label;

test('an added place is found on every server, by each name, until it is deleted', async () => {
  const other = await world.addServer();
  const foundThere = async () => (await other.services.places.search('korke')).places;
  expect(await foundThere()).not.toMatchObject([{ label: HOTEL.name }]);
  const heard = new Promise((resolve) => other.bus.on('service', resolve));

  const { id } = await add(HOTEL);
  const found = { label: HOTEL.name, lat, lng, kind: 'hotel', editId: id };
  for (const q of ['kolibrie', 'kolibre lodge', 'hotel kolibrie', 'korke']) {
    expect((await search(q))[0]).toMatchObject(found);
  }
  expect(await nameAt(HOTEL)).toBe(HOTEL.name);
  await heard;
  expect(await foundThere()).toMatchObject([found]);

  await Promise.all([id, id].map(() => ok(ops.delete(`/ops/places/${id}`))));
  expect(await labels('kolibrie')).toEqual([]);
  expect(await ops.actionsLogged()).toEqual(['place.created', 'place.deleted']);
});

test("one of the map's places is renamed, moved, hidden and restored", async () => {
  const { id } = await add({ replaces: HERMITAGE_MALL, name: 'Zuid Plaza' });
  const change = (fields) => ok(ops.patch(`/ops/places/${id}`, fields));
  expect(await search('hermitage mall')).toMatchObject([
    { label: 'Zuid Plaza', lat: HERMITAGE_MALL.lat, kind: 'mall' },
  ]);

  await change({ lat, lng });
  expect((await search('zuid plaza'))[0]).toMatchObject({ lat, lng });
  expect(await nameAt(HERMITAGE_MALL)).not.toMatch(/Hermitage Mall|Zuid Plaza/);

  await change({ hidden: true });
  expect(String(await labels('hermitage mall'))).not.toMatch(/Hermitage Mall|Zuid Plaza/);
  expect((await ops.read('places', { q: 'hermitage' })).places).toMatchObject([
    { id, hidden: true },
  ]);

  await ok(ops.delete(`/ops/places/${id}`));
  expect((await search('hermitage mall'))[0]).toMatchObject(HERMITAGE_MALL);
});

test('an alarm names a place as it was renamed', async () => {
  await add({ replaces: HERMITAGE_MALL, name: 'Zuid Plaza' });
  await world.settle();
  await ok((await world.addDriver()).post('/alarms', HERMITAGE_MALL));

  expect((await ops.read('alerts')).alerts[0].position.label).toBe('Zuid Plaza');
});

test('an alarm is raised and named while the edits cannot be read', async () => {
  const driver = await world.addDriver();
  await world.db.transaction(async (transaction) => {
    await world.sql('LOCK TABLE place_edits', undefined, transaction);
    const heard = new Promise((resolve) => world.bus.on('service', resolve));
    await world.bus.publish('service', {});
    await heard;
    await ok(driver.post('/alarms', HERMITAGE_MALL));
  });

  expect((await ops.read('alerts')).alerts[0].position.label).toBe(HERMITAGE_MALL.label);
});

test('a waiting place takes its new name, and is none once it is hidden', async () => {
  const stands = async () =>
    (await world.services.demand.expected()).map(({ stand }) => stand.label);
  expect(await stands()).toContain(HERMITAGE_MALL.label);

  const { id } = await add({ replaces: HERMITAGE_MALL, name: 'Zuid Plaza' });
  expect(await stands()).toContain('Zuid Plaza');

  await ok(ops.patch(`/ops/places/${id}`, { hidden: true }));
  expect(String(await stands())).not.toMatch(/Hermitage Mall|Zuid Plaza/);
});

test('a repeat adds one place, and two managers cannot both replace the same one', async () => {
  const headers = { 'idempotency-key': randomUUID() };
  const [first, repeat] = await Promise.all([add(HOTEL, headers), add(HOTEL, headers)]);
  expect(repeat).toEqual(first);

  const replies = await Promise.all(
    ['One', 'Two'].map((name) => ops.post('/ops/places', { replaces: HERMITAGE_MALL, name })),
  );
  expect(replies.map(({ body }) => body.error?.code).sort()).toEqual(['place_edited', undefined]);
  expect((await ops.read('places')).places).toHaveLength(2);
});

test.each([
  [{ ...HOTEL, lng: -lng }, 422, 'no_route'],
  [{ ...HOTEL, name: '?!' }, 400, 'invalid_input'],
  [{ name: 'Nowhere' }, 400, 'invalid_input'],
  [{ replaces: { ...TORARICA, label: 'Keizerstraat' } }, 422, 'not_a_map_place'],
])('%j is refused', async (body, status, code) => {
  expect(await ops.post('/ops/places', body)).toMatchObject(refusal(status, code));
});
