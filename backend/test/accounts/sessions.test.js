import { ok } from '../../../dev/apiClient.js';
import { worldPerTest } from '../../../test/support/jestWorld.js';

const world = worldPerTest();

test('tokens that are looked up together each give their own user, or none', async () => {
  const [one, two, gone] = [await world.addRider(), await world.addRider(), await world.addRider()];
  await ok(gone.post('/auth/sign-out'));

  const tokens = [two.token, gone.token, one.token, 'made up', two.token];
  const users = await Promise.all(tokens.map(world.services.sessions.findUser));
  expect(users.map((user) => user?.id)).toEqual([two.id, undefined, one.id, undefined, two.id]);
});
