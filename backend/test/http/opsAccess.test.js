import { readFile } from 'node:fs/promises';
import { PROJECT_ROOT } from '../../config/config.js';
import { deskPerTest } from '../../../test/support/desk.js';

const { world, ops } = deskPerTest();

const opsRoutes = () =>
  world.app.router.stack
    .filter(({ route }) => route?.path.startsWith('/ops'))
    .map(({ route }) => ({ method: Object.keys(route.methods)[0], path: route.path }));

/** Each distinct answer that the routes give, with the routes that give it. */
async function answersTo(client, routes, headers) {
  const answers = {};
  for (const { method, path } of routes) {
    const body = method === 'get' ? undefined : {};
    const reply = await client[method](path.replace(/:\w+/, ops.id), body, headers);
    (answers[`${reply.status} ${reply.body.error?.code}`] ??= []).push({ method, path });
  }
  return answers;
}

test('every /ops route refuses a stranger, a rider and a driver', async () => {
  const routes = opsRoutes();

  expect(await answersTo(world.stranger, routes)).toEqual({ '401 signed_out': routes });
  expect(await answersTo(await world.addRider(), routes)).toEqual({ '403 forbidden': routes });
  expect(await answersTo(await world.addDriver(), routes)).toEqual({ '403 forbidden': routes });
});

test("the cookie alone changes nothing without the admin's header", async () => {
  const changes = opsRoutes().filter(({ method }) => method !== 'get');
  const answers = await answersTo(world.stranger, changes, { cookie: `tyari_ops=${ops.token}` });

  expect(answers).toEqual({ '401 signed_out': changes });
});

test('docs/ops-api.md lists exactly the routes that exist', async () => {
  const manual = await readFile(`${PROJECT_ROOT}/docs/ops-api.md`, 'utf8');
  const served = opsRoutes().map(({ method, path }) => `${method.toUpperCase()} ${path}`);

  expect(new Set(manual.match(/[A-Z]+ \/ops\/[^`]+/g))).toEqual(new Set(served));
});
