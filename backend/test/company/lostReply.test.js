import { randomUUID } from 'node:crypto';
import { ok } from '../../../dev/apiClient.js';
import { refusal } from '../../../test/support/jestWorld.js';
import { deskPerTest } from '../../../test/support/desk.js';

const { ops } = deskPerTest();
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
