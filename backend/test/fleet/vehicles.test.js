import { PAGE_SIZE } from '@tyari/common/limits.js';
import { ok } from '../../../dev/apiClient.js';
import { refusal } from '../../../test/support/jestWorld.js';
import { deskPerTest } from '../../../test/support/desk.js';

const { world, ops, rideTo } = deskPerTest();

const addVehicle = (plate) =>
  ops.post('/ops/vehicles', { model: 'Citroën ë-C4', plate, colour: 'Blue' });
const platesFor = async (query) =>
  (await ops.readAll('vehicles', 'vehicles', query)).map(({ plate }) => plate);

test('a plate typed another way is the same plate, also when both arrive at once', async () => {
  const replies = await Promise.all(['PA 12-34', ' pa1234 ', 'P.A. 12–34'].map(addVehicle));

  expect(replies.map(({ body }) => body.error?.code).sort()).toEqual([
    'plate_taken',
    'plate_taken',
    undefined,
  ]);
  expect(await addVehicle('--')).toMatchObject(refusal(400, 'invalid_input'));
  expect(await ops.actionsLogged()).toEqual(['vehicle.created']);
});

test('a new car is electric with four seats, and is found without its accents', async () => {
  const { vehicle } = await ok(addVehicle('pa  12-34'));

  expect(vehicle).toMatchObject({ plate: 'PA 12-34', seats: 4, electric: true, driverNames: [] });
  expect(await platesFor({ q: 'blue CITROEN pa1234' })).toEqual(['PA 12-34']);
  expect(await platesFor({ q: 'blauw' })).toEqual(['PA 12-34']);
  expect(await platesFor({ q: 'red citroen' })).toEqual([]);
});

test("an edit reaches the driver's phone and the log, and an old ride keeps its plate", async () => {
  const driver = await world.addDriver({ car: { plate: 'PA 1' } });
  const ride = await rideTo('completed', { driver });
  const socket = await driver.openSocket();

  await ok(ops.patch(`/ops/vehicles/${driver.vehicle.id}`, { plate: 'PB 2', colour: 'White' }));

  expect((await socket.next('shift.state')).shift.vehicle.plate).toBe('PB 2');
  expect((await ops.read('log')).entries[0].changes).toEqual({
    plate: { from: 'PA 1', to: 'PB 2' },
  });
  expect((await ops.ride(ride.id)).vehicle.plate).toBe('PA 1');
});

test('a car is retired only once its shift has ended, and its drivers then have none', async () => {
  const driver = await world.addDriver();
  const { id: vehicleId, plate } = driver.vehicle;
  const retire = () => ops.post(`/ops/vehicles/${vehicleId}/retire`);

  expect(await retire()).toMatchObject(refusal(409, 'shift_running'));
  await ok(driver.put('/driver/shift', { onShift: false }));
  await ok(retire());

  await expect(driver.startShift()).rejects.toThrow('no_vehicle');
  expect(await ops.patch(`/ops/drivers/${driver.id}`, { vehicleId })).toMatchObject(
    refusal(409, 'vehicle_unavailable'),
  );
  expect([await platesFor(), await platesFor({ status: 'retired' })]).toEqual([[], [plate]]);
  expect(await ops.read('choices/vehicles')).toEqual({ choices: [] });
});

test('a retired car comes back unless another has taken its plate', async () => {
  const { vehicle: old } = await ok(addVehicle('PA 1'));
  await ok(ops.post(`/ops/vehicles/${old.id}/retire`));
  const { vehicle: successor } = await ok(addVehicle('PA 1'));
  const restore = () => ops.post(`/ops/vehicles/${old.id}/restore`);

  expect(await restore()).toMatchObject(refusal(409, 'plate_taken'));
  await ok(ops.patch(`/ops/vehicles/${successor.id}`, { plate: 'PA 2' }));
  expect((await ok(restore())).vehicle.retiredAt).toBeNull();
});

test('a list comes a page at a time, and a cursor that was tampered with is refused', async () => {
  const plates = Array.from({ length: 2 * PAGE_SIZE }, (_, index) => `PA ${100 + index}`);
  await Promise.all(plates.map(addVehicle));

  expect((await ops.read('vehicles')).vehicles).toHaveLength(PAGE_SIZE);
  expect(await platesFor()).toEqual(plates);
  for (const text of ['not json', '["PA1", "no uuid"]', '["\0"]', '["\\u0000"]']) {
    const cursor = Buffer.from(text).toString('base64url');
    expect(await ops.get(`/ops/vehicles?cursor=${cursor}`)).toMatchObject(
      refusal(400, 'invalid_input'),
    );
  }
});
