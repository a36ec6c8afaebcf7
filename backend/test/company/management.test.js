import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { MINUTE } from '@tyari/common/limits.js';
import { ok } from '../../../dev/apiClient.js';
import { refusal } from '../../../test/support/jestWorld.js';
import { PROJECT_ROOT } from '../../config/config.js';
import { deskPerTest } from '../../../test/support/desk.js';

const { world, ops, rideTo } = deskPerTest();

test('a setting reaches the app at once, and the log says who changed it from what', async () => {
  const colleague = await world.addOps({ firstName: 'Sandra' });
  await ok(ops.patch('/ops/settings', { companyAddress: 'Waterkant 1' }));
  const { settings } = await ok(colleague.patch('/ops/settings', { dispatchPhone: '471-234' }));

  expect(settings).toMatchObject({ companyName: 'Tyari', companyAddress: 'Waterkant 1' });
  expect((await ok(world.stranger.get('/service'))).dispatchPhone).toBe('+597471234');
  expect((await ops.read('log', { actorId: colleague.id })).entries).toMatchObject([
    { actorName: 'Sandra', changes: { dispatchPhone: { from: null, to: '+597471234' } } },
  ]);
  expect((await ops.read('log', { subjectType: 'driver' })).entries).toEqual([]);
  expect(await ops.patch('/ops/settings', { etaScale: 0.1 })).toMatchObject(
    refusal(400, 'invalid_input'),
  );
});

describe('ops accounts', () => {
  const deactivate = (actor, { id }) => actor.post(`/ops/accounts/${id}/deactivate`);
  const names = async () => (await ops.read('accounts')).accounts.map(({ firstName }) => firstName);

  test('are added once per number, and deactivation signs one out at once', async () => {
    const colleague = await world.addOps({ firstName: 'Sandra' });
    await ok(ops.post('/ops/accounts', { phone: '741 2345', firstName: 'Dwight' }));
    expect(
      await ops.post('/ops/accounts', { phone: '+5977412345', firstName: 'Mei' }),
    ).toMatchObject(refusal(409, 'phone_taken'));

    await ok(deactivate(ops, colleague));
    expect(await colleague.get('/ops/live')).toMatchObject(refusal(401, 'signed_out'));
    await ok(ops.post(`/ops/accounts/${colleague.id}/reactivate`));

    expect(await names()).toEqual(['Dwight', 'Marlies', 'Sandra']);
    expect(await ops.actionsLogged()).toEqual([
      'account.created',
      'account.deactivated',
      'account.reactivated',
    ]);
    expect(await deactivate(ops, await world.addRider())).toMatchObject(refusal(404, 'not_found'));
  });

  test('always leave someone who can sign in', async () => {
    const colleague = await world.addOps();

    expect(await deactivate(ops, ops)).toMatchObject(refusal(409, 'own_account'));
    await Promise.all([deactivate(ops, colleague), deactivate(colleague, ops)]);

    expect(await world.db.User.count({ where: { deactivatedAt: null } })).toBe(1);
  });

  test("come from a command too, which asks before it takes a rider's number", async () => {
    const addOps = (typed) =>
      promisify(execFile)(process.execPath, ['backend/commands/addOps.js', ...typed.split(' ')], {
        cwd: PROJECT_ROOT,
        env: { ...process.env, DATABASE_URL: world.databaseUrl },
      });
    await world.addRider({ phone: '+5977412345' });

    await expect(addOps('+597 741 2345 Anne Marie')).rejects.toThrow('add --convert-rider');
    await addOps('+597 741 2345 Anne Marie --convert-rider');

    expect(await names()).toEqual(['Anne Marie', 'Marlies']);
    expect((await ops.read('log')).entries).toMatchObject([
      { action: 'account.created', actorName: null },
    ]);
  });
});

describe('deletion requests', () => {
  const release = ({ id }) => ops.post(`/ops/deletions/${id}/release`);

  test('are listed with their due dates, and no rider or working driver can be released', async () => {
    const [rider, driver] = await Promise.all([world.addRider(), world.addDriver()]);
    expect(await release(driver)).toMatchObject(refusal(404, 'not_found'));
    await ok(driver.put('/driver/shift', { onShift: false }));
    await ok(driver.delete('/me'));
    world.clock.advance(MINUTE);
    await ok(rider.delete('/me'));

    expect((await ops.read('deletions')).deletions).toMatchObject([
      { role: 'driver', name: 'Ravi Kensmil', dueAt: '2027-04-01T16:00:00.000Z' },
      { role: 'rider', name: 'Anjali', dueAt: '2027-03-10T16:01:00.000Z' },
    ]);
    expect(await release(rider)).toMatchObject(refusal(404, 'not_found'));
    expect(await ops.patch(`/ops/drivers/${driver.id}`, { fullName: 'Roy' })).toMatchObject(
      refusal(404, 'not_found'),
    );
  });

  test('ops can erase a deactivated driver, which frees the number', async () => {
    const driver = await world.addDriver();
    await ok(ops.post(`/ops/drivers/${driver.id}/deactivate`));

    await ok(release(driver));

    expect((await ops.read('drivers', { status: 'deactivated' })).drivers).toEqual([]);
    expect(await world.db.User.count({ where: { phone: driver.phone } })).toBe(0);
  });

  test('a released driver is gone from every page, and the takings stay', async () => {
    const driver = await world.addDriver();
    const ride = await rideTo('completed', { driver });
    await ok(
      ops.patch(`/ops/drivers/${driver.id}`, { fullName: 'Ravi Pinas', workPhone: '7412345' }),
    );
    const { totals } = await ops.read('day-close');
    await ok(driver.put('/driver/shift', { onShift: false }));
    await ok(driver.delete('/me'));

    await ok(release(driver));

    const pages = [
      'log',
      'drivers',
      'vehicles',
      'deletions',
      'choices/drivers',
      'rides',
      `rides/${ride.id}`,
      'day-close',
      'day-close/entries',
    ];
    const shown = JSON.stringify(await Promise.all(pages.map((page) => ops.read(page))));
    for (const trace of ['Ravi', 'Kensmil', 'Pinas', '+5977412345', driver.phone])
      expect(shown).not.toContain(trace);
    expect((await ops.read('day-close')).totals).toEqual(totals);
    expect(await ops.actionsLogged()).toEqual(['driver.updated', 'driver.released']);
  });
});
