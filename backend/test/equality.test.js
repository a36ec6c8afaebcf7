import { worldPerTest } from '../../test/support/jestWorld.js';

const world = worldPerTest();

test("a date or an array from the backend is matched as strictly as a test's own", async () => {
  const [row] = await world.sql(`SELECT to_timestamp(0) AS at, ARRAY[1] AS list`);

  expect({ at: new Date(0), list: [1] }).toMatchObject(row);
  expect({ at: new Date(1), list: [1] }).not.toMatchObject(row);
  expect({ at: new Date(0), list: [1, 2] }).not.toMatchObject(row);
});
