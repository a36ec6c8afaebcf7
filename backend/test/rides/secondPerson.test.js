import { ok } from '../../../dev/apiClient.js';
import { refusal } from '../../../test/support/jestWorld.js';
import { deskPerTest } from '../../../test/support/desk.js';

const { world, ops, rideTo } = deskPerTest();
let rider, driver;

beforeEach(async () => {
  [rider, driver] = await Promise.all([world.addRider(), world.addDriver()]);
});

const lateEvents = async ({ id }) =>
  (await ops.read(`rides/${id}`)).events.filter(({ step }) => step.startsWith('late_'));

describe.each([
  ['driver', 'ops'],
  ['ops', 'driver'],
])('a slip recorded by %s and then by %s', (first, second) => {
  async function payTwice(firstRef, secondRef) {
    const ride = await rideTo('awaiting_payment', { rider, driver });
    const pay = (role, approvalRef) =>
      ok(
        { driver, ops }[role].post(`/rides/${ride.id}/payment`, { amount: ride.fare, approvalRef }),
      );
    await pay(first, firstRef);
    const [reply] = await Promise.all([pay(second, secondRef), pay(second, secondRef)]);
    return { stored: reply.ride.payment.approvalRef, events: await lateEvents(ride) };
  }

  test('gains the reference that it lacked', async () => {
    expect(await payTwice(null, '0042')).toMatchObject({
      stored: '0042',
      events: [{ actorRole: second }],
    });
  });

  test('keeps its first reference, with another in the timeline', async () => {
    expect(await payTwice('0041', '0042')).toMatchObject({
      stored: '0041',
      events: [{ reason: '0042' }],
    });
  });

  test('is left alone when both agree', async () => {
    expect(await payTwice('0041', '0041')).toEqual({ stored: '0041', events: [] });
  });
});

test("if the rider cancelled first, ops' reason joins the timeline once", async () => {
  const { id } = await rideTo('en_route', { rider, driver });
  await ok(rider.post(`/rides/${id}/cancel`));
  const cancel = () => ok(ops.post(`/rides/${id}/cancel`, { reason: 'Flooded' }));
  await cancel();

  expect((await cancel()).ride).toMatchObject({ cancelledBy: 'rider', cancelReason: null });
  expect(await lateEvents({ id })).toMatchObject([{ actorName: 'Marlies', reason: 'Flooded' }]);
});

test('a trip that began meanwhile is not cancelled unawares', async () => {
  const { id } = await rideTo('in_progress', { rider, driver });
  const reply = await ops.post(`/rides/${id}/cancel`, { reason: 'Flooded', unlessStarted: true });

  expect(reply).toMatchObject(refusal(409, 'trip_started'));
  expect((await rider.ride()).status).toBe('in_progress');
});
