import { HOUR } from '@tyari/common/limits.js';
import { ok } from '../../../dev/apiClient.js';
import { refusal } from '../../../test/support/jestWorld.js';
import { dumpTables } from '../../../test/support/tables.js';
import { deskPerTest, NOON } from '../../../test/support/desk.js';

const { world, ops, rideTo } = deskPerTest();
let people, ride;

beforeEach(async () => {
  people = { rider: await world.addRider(), driver: await world.addDriver() };
  ride = await rideTo('completed', people);
  await ok(people.rider.post(`/rides/${ride.id}/rating`, { stars: 2, feedback: 'Late' }));
});

const addNote = (text, { id } = ride) => ops.post(`/ops/rides/${id}/notes`, { text });
const handle = (who, note) => ok(who.patch(`/ops/feedback/${ride.id}`, { handled: true, note }));
const readRide = () => ops.read(`rides/${ride.id}`);

test('a note is kept once, with who wrote it, and only ops see it', async () => {
  await Promise.all([
    ok(addNote(' Lost phone, $5 in its case ')),
    ok(addNote('Lost phone, $5 in its case')),
  ]);
  await ok(addNote('No answer'));
  world.clock.advance(HOUR);
  await ok(addNote('No answer'));

  expect((await readRide()).notes).toMatchObject([
    {
      text: 'Lost phone, $5 in its case',
      authorName: 'Marlies',
      createdAt: NOON,
      aboutFeedback: false,
    },
    { text: 'No answer' },
    { text: 'No answer' },
  ]);
  for (const person of Object.values(people))
    expect(JSON.stringify(await person.ride(ride.id))).not.toContain('Lost phone');
  expect(await addNote('  ')).toMatchObject(refusal(400, 'invalid_input'));
  expect(await addNote('Lost phone', people.rider)).toMatchObject(refusal(404, 'not_found'));
});

test('two people who handle feedback at once each keep their note', async () => {
  const colleague = await world.addOps({ firstName: 'Sandra', access: 'dispatcher' });

  await Promise.all([
    handle(ops, 'Called'),
    handle(ops, 'Called'),
    handle(colleague, 'Apologised'),
  ]);

  const { notes, feedback } = await readRide();
  expect(notes.map(({ text }) => text).sort()).toEqual(['Apologised', 'Called']);
  expect(feedback).toMatchObject({ stars: 2, handledAt: NOON, note: notes[1].text });
  expect((await ops.read('feedback')).feedback).toEqual([feedback]);
  expect((await ops.actionsLogged()).sort()).toEqual([
    'feedback.handled',
    'ride.noted',
    'ride.noted',
  ]);
});

test.each([
  ['rider', null],
  ['driver', ['Lost phone, says ***', 'Apologised']],
])("erasing the ride's %s leaves of its notes: %j", async (role, left) => {
  await ok(addNote('Lost phone, says Ravi'));
  await handle(ops, 'Apologised');

  await ok(people.driver.put('/driver/shift', { onShift: false }));
  await ok(people[role].delete('/me'));
  await ops.post(`/ops/deletions/${people[role].id}/release`);
  await world.advance(HOUR);

  expect(JSON.stringify(await dumpTables(world)).match(/Lost phone[\w ,*]*|Apologised/g)).toEqual(
    left,
  );
});
