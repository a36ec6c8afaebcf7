import { ok } from '../../../dev/apiClient.js';
import { refusal } from '../../../test/support/jestWorld.js';
import { ACROSS_THE_RIVER } from '../../../test/support/places.js';
import { AS_FILE, deskPerTest } from '../../../test/support/desk.js';

const { world, ops, rideTo } = deskPerTest();

const [NW, NE, SE, SW] = [
  [-55.145, 5.81],
  [-55.13, 5.81],
  [-55.13, 5.8],
  [-55.145, 5.8],
];
const MEERZORG = { type: 'Polygon', coordinates: [[NW, NE, SE, SW, NW]] };

const readFile = (text) => ops.post('/ops/areas/read-file', Buffer.from(text), AS_FILE);

test('riders can book in an area from when it is added until it is switched off', async () => {
  const rider = await world.addRider();
  const socket = await rider.openSocket();
  const cross = () => rider.quote({ dropoff: ACROSS_THE_RIVER });
  await expect(cross()).rejects.toThrow('outside_service_area');

  const { area } = await ok(ops.post('/ops/areas', { name: 'Meerzorg', polygon: MEERZORG }));
  await socket.next('service.changed');
  const driver = await world.addDriver();
  await rideTo('en_route', { driver, dropoff: ACROSS_THE_RIVER });

  await ok(ops.patch(`/ops/areas/${area.id}`, { active: false }));
  await expect(cross()).rejects.toThrow('outside_service_area');
  expect((await driver.driveTo('completed')).status).toBe('completed');
  expect((await ops.read('areas')).areas[0]).toEqual({ ...area, active: false });

  await ok(ops.delete(`/ops/areas/${area.id}`));
  expect(await ops.actionsLogged()).toEqual(['area.created', 'area.updated', 'area.deleted']);
});

test('a shape that crosses itself is refused with the spot, and the old one stays', async () => {
  const { areas } = await ops.read('areas');
  const polygon = { type: 'Polygon', coordinates: [[NW, SE, NE, SW, NW]] };

  const { body } = await ops.patch(`/ops/areas/${areas[0].id}`, { name: 'Other', polygon });

  expect(body.error.message).toContain('crosses itself at latitude 5.805, longitude -55.1375');
  expect(await ops.read('areas')).toEqual({ areas });
});

test('an outline far from the map is refused with the corner, from a file too', async () => {
  const polygon = { type: 'Polygon', coordinates: [[NW, [55.13, 5.81], SE, SW, NW]] };

  const { body } = await ops.post('/ops/areas', { name: 'Meerzorg', polygon });

  expect(body.error.message).toContain('latitude 5.81, longitude 55.13 is far from our map');
  expect(await readFile(JSON.stringify(polygon))).toMatchObject(refusal(422, 'outline_off_map'));
});

test('a file saved on Windows is read, with its name, and nothing is saved yet', async () => {
  const features = [
    { type: 'Feature', properties: { name: 'Meerzorg\tCafé\0' }, geometry: MEERZORG },
  ];
  const text = JSON.stringify({ type: 'FeatureCollection', name: 'layer', features }, null, 2);

  expect(await ok(readFile(`\ufeff${text.replaceAll('\n', '\r\n')}`))).toEqual({
    name: 'Meerzorg Café',
    polygon: MEERZORG,
  });
  expect(await readFile(text.slice(0, 200))).toMatchObject(refusal(422, 'not_geojson'));
  expect(await readFile('<kml></kml>')).toMatchObject(refusal(422, 'not_geojson'));
  expect((await ops.read('areas')).areas).toHaveLength(1);
});
