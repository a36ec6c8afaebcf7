import sharp from 'sharp';
import { ok } from '../../../dev/apiClient.js';
import { refusal } from '../../../test/support/jestWorld.js';
import { AS_FILE, deskPerTest } from '../../../test/support/desk.js';

const { world, ops, rideTo } = deskPerTest();

const PHONE = '+5977412345';
const add = (fields) =>
  ops.post('/ops/drivers', { phone: PHONE, fullName: 'André Tjon-A-Joe', ...fields });
const edit = ({ id }, fields) => ops.patch(`/ops/drivers/${id}`, fields);
const namesFor = async (query) =>
  (await ops.read('drivers', query)).drivers.map(({ fullName }) => fullName);

async function signIn(phone) {
  await ok(world.stranger.post('/auth/code', { phone }));
  return (await ok(world.stranger.post('/auth/verify', { phone, code: world.sms.lastCode(phone) })))
    .user;
}

describe('a new driver', () => {
  test('is stored tidily however it was typed, and signs in to driver mode', async () => {
    const { driver } = await ok(
      add({
        phone: '741-2345',
        workPhone: '471 234',
        vettedOn: '2027-03-10',
        trainedOn: '',
        hours: { start: '7.00', end: '15:00', days: [5, 1] },
      }),
    );

    expect(driver).toMatchObject({
      phone: PHONE,
      workPhone: '+597471234',
      vettedOn: '2027-03-10',
      trainedOn: null,
      hours: { start: '07:00', end: '15:00', days: [1, 5] },
      vehicle: null,
    });
    expect(await signIn(PHONE)).toMatchObject({
      id: driver.userId,
      role: 'driver',
      firstName: 'André',
    });
  });

  test('is added once when the same number arrives in three spellings at once', async () => {
    const replies = await Promise.all(
      ['741-2345', '+597 741 2345', '00597 7412345'].map((phone) => add({ phone })),
    );

    expect(replies.map(({ body }) => body.error?.code).sort()).toEqual([
      'phone_taken',
      'phone_taken',
      undefined,
    ]);
  });

  test('is refused with the field at fault, and leaves no account behind', async () => {
    const faults = {
      workPhone: { workPhone: '12' },
      vettedOn: { vettedOn: '2027-02-30' },
      trainedOn: { trainedOn: '2027-03-11' },
      'hours.end': { hours: { start: '07:00', end: '7:00', days: [1] } },
      'hours.days': { hours: { start: '07:00', end: '15:00', days: [] } },
    };
    for (const [field, fields] of Object.entries(faults)) {
      expect((await add(fields)).body.error).toMatchObject({
        code: 'invalid_input',
        details: { field },
      });
    }

    expect(await add({ phone: '471234' })).toMatchObject(refusal(400, 'not_a_mobile'));
    expect(await add({ vehicleId: ops.id })).toMatchObject(refusal(409, 'vehicle_unavailable'));
    expect(await world.db.User.count()).toBe(1);
  });
});

describe("a number that is already a rider's", () => {
  test('becomes a driver only when ops say so, and its past rides stay', async () => {
    const rider = await world.addRider({ phone: PHONE });
    const ride = await rideTo('completed', { rider, driver: await world.addDriver() });

    expect(await add()).toMatchObject(refusal(409, 'phone_is_rider'));
    expect((await ok(rider.get('/me'))).user.role).toBe('rider');

    await ok(add({ convertRider: true }));
    expect(await rider.get('/me')).toMatchObject(refusal(401, 'signed_out'));
    expect(await signIn(PHONE)).toMatchObject({ id: rider.id, role: 'driver' });
    expect((await ops.ride(ride.id)).rider.phone).toBe(PHONE);
  });

  test('is not taken in the middle of a ride', async () => {
    await (await world.addRider({ phone: PHONE })).book();

    expect(await add({ convertRider: true })).toMatchObject(refusal(409, 'rider_on_ride'));
  });

  test("can become a driver's new number, which signs out both", async () => {
    const [driver, rider] = await Promise.all([
      world.addDriver(),
      world.addRider({ phone: PHONE }),
    ]);

    expect(await edit(driver, { phone: PHONE })).toMatchObject(refusal(409, 'phone_is_rider'));
    await ok(edit(driver, { phone: PHONE, convertRider: true }));

    expect([(await driver.get('/me')).status, (await rider.get('/me')).status]).toEqual([401, 401]);
    expect((await signIn(PHONE)).id).toBe(driver.id);
  });
});

test('an edit changes what it names, empties what is blank, and logs only that', async () => {
  const driver = await world.addDriver({ workPhone: PHONE, vettedOn: '2027-01-05' });

  const reply = await ok(
    edit(driver, { phone: driver.phone, fullName: 'Roy Kensmil', workPhone: ' ' }),
  );
  await ok(edit(driver, { fullName: 'Roy Kensmil' }));

  expect(reply.driver).toMatchObject({
    workPhone: null,
    vettedOn: '2027-01-05',
    vehicleId: driver.vehicle.id,
  });
  expect((await ok(driver.get('/me'))).user.firstName).toBe('Roy');
  expect((await ops.read('log')).entries.map(({ changes }) => changes)).toEqual([
    { fullName: { from: 'Ravi Kensmil', to: 'Roy Kensmil' }, workPhone: { from: PHONE, to: null } },
  ]);
});

test('drivers are found by name, number or plate, and by a missing check', async () => {
  await ok(add({ vettedOn: '2027-01-05' }));
  await world.addDriver({
    vettedOn: '2027-01-05',
    trainedOn: '2027-01-06',
    car: { plate: 'PX 90-09' },
  });

  for (const query of [
    { q: 'tjon a joe ANDRE' },
    { q: '741 2345' },
    { q: '00597 7412345' },
    { status: 'unchecked' },
  ]) {
    expect(await namesFor(query)).toEqual(['André Tjon-A-Joe']);
  }
  for (const query of [{ q: 'px9009' }, { status: 'on_shift' }]) {
    expect(await namesFor(query)).toEqual(['Ravi Kensmil']);
  }
});

describe('a photo', () => {
  const snapshot = (background = 'teal') =>
    sharp({ create: { width: 1200, height: 900, channels: 3, background } })
      .withExif({ IFD0: { Artist: 'Ravi at home' } })
      .jpeg()
      .toBuffer();

  test('is stored small and square without its EXIF, and an old one stops being served', async () => {
    const path = `/ops/drivers/${(await world.addDriver()).id}/photo`;
    const upload = async (colour) =>
      (await ok(ops.post(path, await snapshot(colour), AS_FILE))).driver.photoUrl;
    const [first, second] = [await upload('teal'), await upload('navy')];

    const { width, height, exif } = await sharp(await ok(world.stranger.get(second))).metadata();
    expect({ width, height, exif }).toEqual({ width: 256, height: 256, exif: undefined });
    expect((await world.stranger.get(first)).status).toBe(404);

    expect((await ok(ops.delete(path))).driver.photoUrl).toBeNull();
    expect((await world.stranger.get(second)).status).toBe(404);
  });

  test('that is cut off, is no photo or is too large is refused', async () => {
    const path = `/ops/drivers/${(await world.addDriver()).id}/photo`;
    const drawing = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

    for (const file of [
      (await snapshot()).subarray(0, 2000),
      Buffer.from('hello'),
      Buffer.from(drawing),
    ]) {
      expect(await ops.post(path, file, AS_FILE)).toMatchObject(refusal(422, 'not_a_photo'));
    }
    expect(await ops.post(path, Buffer.alloc(11 * 2 ** 20), AS_FILE)).toMatchObject(
      refusal(413, 'too_large'),
    );
  });
});
