import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '@tyari/common/limits.js';
import { difference } from 'es-toolkit/array';
import sharp from 'sharp';
import { ok } from '../../../dev/apiClient.js';
import { auditRides } from '../../../test/support/audit.js';
import { dumpTables } from '../../../test/support/tables.js';
import { AS_FILE, deskPerTest } from '../../../test/support/desk.js';

const HOME = { lat: 5.831357, lng: -55.152468, label: 'Zwaluwstraat 12' };
const CLINIC = { lat: 5.821975, lng: -55.183864, label: 'Discreet Clinic' };
const ROADSIDE = { lat: 5.823571, lng: -55.175312 };
const TRIP = { pickup: HOME, dropoff: CLINIC };
const PLACES = [HOME, CLINIC, ROADSIDE].flatMap(Object.values);

// Every table is in one of these lists, so a new one cannot be overlooked.
const HOLD_A_RIDER = `
  alarms device_tokens earlier_numbers ledger_entries notifications ops_log push_tickets quoted_callers
  quotes ratings receipts reservations ride_events ride_notes ride_search rider_notes rides
  saved_places separated_pairs sessions sign_in_codes track_points users`.match(/\w+/g);
const HOLD_A_DRIVER = `
  driver_photos drivers known_devices payments replaced_cars shifts track_alerts`.match(/\w+/g);
const HOLD_NO_ONE = `
  announcements booking_counts delivery_faults drive_time_effects drive_time_model heartbeat
  last_counted_booking migrations place_edits receipt_counter receipt_links sent_texts service_areas
  settings shift_periods trip_shares vehicles`.match(/\w+/g);
/** These keep the id of an erased account, which by then is empty. */
const KEEP_AN_ID = `
  alarms drivers ledger_entries ops_log payments quotes ratings replaced_cars ride_events ride_search
  rides users`.match(/\w+/g);

const { world, ops: manager } = deskPerTest();

/** The marks that each table holds. */
async function tablesWith(marks) {
  const found = Object.entries(await dumpTables(world)).map(([table, rows]) => [
    table,
    marks.filter((mark) => rows.toLowerCase().includes(String(mark).toLowerCase())),
  ]);
  return Object.fromEntries(found.filter(([, held]) => held.length > 0));
}

async function signIn(phone) {
  await ok(world.stranger.post('/auth/code', { phone }));
  await ok(world.stranger.post('/auth/verify', { phone, code: world.sms.lastCode(phone) }));
}

/** A ride with alarms, a second car, a wrong amount and a refund, and `text` wherever one is typed. */
async function eventfulRide({ text, rider, book = rider.book, driver, ops = manager }) {
  const { id, riderId } = await book({ ...TRIP, pickupNote: text });
  await driver.driveTo('in_progress');
  world.clock.advance(5 * MINUTE);
  await ok(driver.post('/driver/location', ROADSIDE));
  for (const user of [rider, driver].filter(Boolean)) await ok(user.post('/alarms', ROADSIDE));
  await world.advance(MINUTE);
  for (const alarm of await world.db.Alarm.readOpen()) {
    await ok(manager.post(`/ops/alarms/${alarm.id}/close`, { note: 'All safe' }));
    await ok(ops.post(`/ops/alarms/${alarm.id}/close`, { note: text }));
  }

  const rescuer = await world.addDriver({ fullName: 'Shanice Pinas' });
  await ok(ops.post(`/ops/rides/${id}/assign`, { driverId: rescuer.id }));
  await rescuer.driveTo('completed');
  for (const each of [driver, rescuer]) await ok(each.put('/driver/shift', { onShift: false }));

  if (rider) await ok(rider.post(`/rides/${id}/rating`, { stars: 1, feedback: text }));
  await ok(ops.put(`/ops/rides/${id}/kept-apart`, { keptApart: true, driverId: driver.id }));
  await ok(ops.post(`/ops/rides/${id}/slip-amount`, { amount: 50, reason: text }));
  await ok(ops.post(`/ops/rides/${id}/refund`, { amount: 40, reason: text }));
  await ok(ops.post(`/ops/rides/${id}/notes`, { text }));
  await ok(ops.post(`/ops/riders/${riderId}/notes`, { text }));
  return { id, riderId };
}

/** One reservation that is cancelled, and one that is still to come. */
async function reserveFor(caller) {
  const hours = { start: '07:00', end: '19:00', days: [1, 2, 3, 4, 5, 6, 7] };
  await world.addDriver({ hours, onShift: false });
  async function reserve(pickupAt) {
    const { quote } = await ok(manager.post('/ops/quotes', { ...caller, ...TRIP, pickupAt }));
    const booking = { quoteId: quote.id, pickupNote: 'Purple gate' };
    return (await ok(manager.post('/reservations', booking))).reservation;
  }
  const { id } = await reserve('2027-03-11T09:00:00-03:00');
  await ok(manager.post(`/reservations/${id}/cancel`));
  await reserve('2027-03-12T09:00:00-03:00');
}

async function expectErased(marks, erase) {
  const { totals } = await manager.read('reports/month');
  expect(new Set(Object.values(await tablesWith(marks)).flat())).toEqual(new Set(marks));

  await erase();

  expect(await tablesWith(marks)).toEqual({});
  const bookkeeper = await world.addOps({ access: 'bookkeeper' });
  expect((await ok(bookkeeper.get('/ops/reports/month?month=2027-03'))).totals).toEqual(totals);
  expect(await auditRides(world.sql)).toEqual([]);
}

/** Checks that the person really is in `tables` beforehand, by a mark or by their id. */
async function expectErasedFrom(tables, { id }, marks, erase) {
  expect(difference(tables, Object.keys(await tablesWith([...marks, id])))).toEqual([]);
  await expectErased(marks, erase);
  expect(difference(Object.keys(await tablesWith([id])), KEEP_AN_ID)).toEqual([]);
}

const release = ({ id }) => ok(manager.post(`/ops/deletions/${id}/release`));

test('every table is known to hold a rider, a driver or no one', async () => {
  expect(Object.keys(await dumpTables(world)).sort()).toEqual(
    [...HOLD_A_RIDER, ...HOLD_A_DRIVER, ...HOLD_NO_ONE].sort(),
  );
});

test('a rider with an open case is in no table by day 22', async () => {
  const rider = await world.addRider({ phone: '+5977412345', firstName: 'Xiomara' });
  const phone = '+5978765432';
  await signIn(rider.phone);
  await ok(rider.post('/me/phone/code', { phone }));
  await ok(rider.put('/me/phone', { phone, code: world.sms.lastCode(phone) }));
  const token = await rider.allowPushes('phone-of-Xiomara');
  world.pushes.send = async () => ({ tickets: [{ id: randomUUID(), token }], deadTokens: [] });
  await ok(rider.post('/me/places', { kind: 'home', place: HOME }));
  await eventfulRide({ text: 'On crutches', rider, driver: await world.addDriver() });
  await ok(manager.post('/ops/quotes', { phone, firstName: 'Xiomara', ...TRIP }));
  // So that her news is still waiting to be sent.
  world.sms.send = world.pushes.send = () => Promise.reject(new Error('The gateway is down'));
  await reserveFor({ phone, firstName: 'Xiomara' });

  await expectErasedFrom(
    HOLD_A_RIDER,
    rider,
    ['Xiomara', '7412345', '8765432', 'crutches', 'Purple', ...PLACES],
    async () => {
      await ok(rider.delete('/me'));
      await world.advance(21 * DAY);
      expect(await tablesWith(['Xiomara'])).toHaveProperty('users');
      await world.advance(DAY);
    },
  );
});

test("a landline's guest is in no table within the hour", async () => {
  const caller = { phone: '471234', firstName: 'Xiomara' };
  async function book({ pickupNote }) {
    const { quote } = await ok(manager.post('/ops/quotes', { ...caller, ...TRIP }));
    const { ride } = await ok(manager.post('/ops/rides', { quoteId: quote.id, pickupNote }));
    await world.settle();
    return ride;
  }
  const driver = await world.addDriver();
  const { riderId } = await eventfulRide({ text: 'On crutches', book, driver });
  await reserveFor(caller);

  await expectErased(['Xiomara', '597471234', 'crutches', 'Purple', ...PLACES], async () => {
    await ok(manager.post(`/ops/riders/${riderId}/erase`));
    await world.advance(HOUR);
  });
});

test("what ops type on an erased rider's ride is in no table within the hour", async () => {
  const [rider, driver] = [await world.addRider(), await world.addDriver()];
  const { id } = await eventfulRide({ text: 'On crutches', rider, driver });
  await ok(rider.delete('/me'));
  await release(rider);

  const [alarm] = (await manager.read(`rides/${id}`)).alarms;
  await ok(manager.post(`/ops/alarms/${alarm.id}/close`, { note: 'Xiomara is safe' }));
  await ok(manager.post(`/ops/rides/${id}/notes`, { text: 'Xiomara phoned' }));
  await ok(manager.post(`/ops/rides/${id}/refund`, { amount: 1, reason: 'Xiomara got wet' }));
  await ok(manager.patch(`/ops/feedback/${id}`, { handled: true, note: 'Told Xiomara' }));

  const marks = ['Xiomara is safe', 'Xiomara phoned', 'Xiomara got wet', 'Told Xiomara'];
  await expectErased(marks, () => world.advance(HOUR));
});

describe('staff are in no table once released, and what was written of them stays', () => {
  const text = 'QUINCY was rude, call 7412345';
  const blanked = '*** was rude, call ***';

  async function expectTextsKept({ id }) {
    expect(await manager.read(`rides/${id}`)).toMatchObject({
      ride: { creditNotes: [{ reason: blanked }] },
      feedback: { feedback: blanked },
      notes: [{ text: blanked }],
      alarms: expect.arrayContaining([expect.objectContaining({ note: `All safe\n${blanked}` })]),
    });
  }

  test('a driver', async () => {
    const driver = await world.addDriver({ phone: '+5977412345', fullName: 'Quincy Zeefuik' });
    const record = `/ops/drivers/${driver.id}`;
    const photo = sharp({ create: { width: 9, height: 9, channels: 3, background: 'teal' } });
    await ok(manager.post(`${record}/photo`, await photo.png().toBuffer(), AS_FILE));
    const rider = await world.addRider();
    const { id: endedEarly } = await rider.book();
    await driver.driveTo('in_progress');
    await ok(driver.post(`/rides/${endedEarly}/status`, { status: 'awaiting_payment', ...HOME }));
    await driver.driveTo('completed');
    const ride = await eventfulRide({ text, rider, driver });
    const [shift] = (await manager.read('shifts', { driverId: driver.id })).shifts;
    await ok(manager.patch(`/ops/shifts/${shift.id}`, { breakMinutes: 1 }));
    await ok(manager.post(`${record}/absences`, { from: '2027-11-23' }));
    await ok(manager.patch(record, { phone: '8765432' }));
    await signIn('+5978765432');

    const marks = ['Quincy', 'Zeefuik', '7412345', '8765432', '2027-11-23'];
    await expectErasedFrom(HOLD_A_DRIVER, driver, marks, async () => {
      await ok(manager.post(`${record}/deactivate`));
      await release(driver);
    });

    await expectTextsKept(ride);
    expect((await manager.read(`rides/${ride.id}/track`)).track).toEqual([]);
  });

  test('an ops user', async () => {
    const ops = await world.addOps({ phone: '+5977412345', firstName: 'Quincy' });
    await signIn(ops.phone);
    const [rider, driver] = [await world.addRider(), await world.addDriver()];
    const ride = await eventfulRide({ text, rider, driver, ops });
    await ok(manager.post(`/ops/accounts/${ops.id}/deactivate`));

    await expectErased(['Quincy', '7412345'], () => release(ops));

    await expectTextsKept(ride);
  });
});
