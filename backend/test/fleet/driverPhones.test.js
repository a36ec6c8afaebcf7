import { ok } from '../../../dev/apiClient.js';
import { worldPerTest } from '../../../test/support/jestWorld.js';
import { HERMITAGE_MALL, TORARICA } from '../../../test/support/places.js';

const world = worldPerTest();

const report = (phone, { lat, lng }) => ok(phone.post('/driver/location', { lat, lng }));
const isOnOtherPhone = async (phone) => (await ok(phone.get('/driver/shift'))).shift.onOtherPhone;
const latOf = async ({ id }) => (await world.db.Driver.findByPk(id)).lastLat;

test('a newer phone takes over with its first fix, and the older is told', async () => {
  const older = await world.addDriver();
  const newer = await older.signInAgain();
  const sockets = [await older.openSocket(), await newer.openSocket()];
  expect(await report(older, TORARICA)).toEqual({ onShift: true, onRide: false });

  await report(newer, HERMITAGE_MALL);
  expect(await report(older, TORARICA)).toEqual({ onShift: false, onRide: false });
  expect(await latOf(older)).toBe(HERMITAGE_MALL.lat);
  expect([await isOnOtherPhone(older), await isOnOtherPhone(newer)]).toEqual([true, false]);
  expect(await Promise.all(sockets.map((socket) => socket.next('shift.state')))).toMatchObject([
    { shift: { onShift: true, onOtherPhone: true } },
    { shift: { onShift: true, onOtherPhone: false } },
  ]);
});

test('the older phone can take the shift back, and keeps it', async () => {
  const older = await world.addDriver();
  const newer = await older.signInAgain();
  await report(newer, HERMITAGE_MALL);

  await older.startShift();
  await report(older, TORARICA);
  await report(newer, HERMITAGE_MALL);
  expect(await latOf(older)).toBe(TORARICA.lat);
  expect([await isOnOtherPhone(older), await isOnOtherPhone(newer)]).toEqual([false, true]);
});

test('only the phone with the shift rings, and the other can still send its payment', async () => {
  const older = await world.addDriver();
  const newer = await older.signInAgain();
  const tokens = [await older.allowPushes('older'), await newer.allowPushes('newer')];
  await report(newer, TORARICA);

  await (await world.addRider()).book();
  expect(tokens.map((token) => world.pushes.eventsTo(token))).toEqual([[], ['ride_assigned']]);
  expect((await older.driveTo('completed')).payment.state).toBe('taken');
});
