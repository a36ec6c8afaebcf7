import { randomUUID } from 'node:crypto';
import { SECOND } from '@tyari/common/limits.js';
import sharp from 'sharp';
import { ok } from '../../../dev/apiClient.js';
import { refusal } from '../../../test/support/jestWorld.js';
import { AS_FILE, deskPerTest } from '../../../test/support/desk.js';

const { world, ops } = deskPerTest();
const polygon = {
  type: 'Polygon',
  coordinates: [
    [
      [-55, 5.7],
      [-55, 5.8],
      [-55.1, 5.8],
      [-55, 5.7],
    ],
  ],
};

test.each([
  ['area', { name: 'Commewijne', polygon }, { name: 'Meerzorg' }],
  ['vehicle', { model: 'Leaf', plate: 'PA 12-34', colour: 'Wit' }, { plate: 'PA 12-35' }],
  ['driver', { fullName: 'Mei Chin', phone: '7412345' }, { phone: '7412346' }],
  ['account', { firstName: 'Mei', phone: '7412345' }, { phone: '7412346' }],
])('one key adds one %s, however often it is sent', async (kind, body, correction) => {
  const headers = { 'idempotency-key': randomUUID() };
  const add = (changes) => ops.post(`/ops/${kind}s`, { ...body, ...changes }, headers);

  const [first, atOnce] = await Promise.all([ok(add()), ok(add())]);
  expect(atOnce).toEqual(first);
  expect(await ok(add())).toEqual(first);
  expect(await add(correction)).toMatchObject(refusal(409, 'already_added'));
  expect(await ops.actionsLogged()).toEqual([`${kind}.created`]);
});

test('a notice, a photo and a deletion that are sent again succeed, and are logged once', async () => {
  const { area } = await ok(ops.post('/ops/areas', { name: 'Commewijne', polygon }));
  const driver = await world.addDriver();
  const photo = await sharp({ create: { width: 9, height: 9, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  const announce = (minutes) =>
    ops.post('/ops/announcements', { audience: 'riders', en: 'Longer waits', minutes });

  for (const send of [
    () => announce(60),
    () => ops.post(`/ops/drivers/${driver.id}/photo`, photo, AS_FILE),
    () => ops.delete(`/ops/areas/${area.id}`),
    () => announce(30),
  ]) {
    const first = await ok(send());
    world.clock.advance(20 * SECOND);
    expect(await ok(send())).toEqual(first);
  }

  expect(await ops.actionsLogged()).toEqual([
    'area.created',
    'announcement.to_riders',
    'driver.photo_changed',
    'area.deleted',
    'announcement.to_riders',
  ]);
});
