import { worldPerTest } from '../../../test/support/jestWorld.js';
import { startWorld } from '../../../test/support/world.js';
import { prepared } from '../../config/prepared.js';

const world = worldPerTest({}, startWorld);

test('a connection prepares marked SQL once, and no other', () =>
  world.db.transaction(async (transaction) => {
    const sql = (text, n) => world.db.sql(text, { n }, transaction);
    const twice = prepared('SELECT $n::int * 2 AS product');

    expect(await sql(twice, 2)).toEqual([{ product: 4 }]);
    expect(await sql(twice, 5)).toEqual([{ product: 10 }]);
    expect(await sql('SELECT $n::int * 3 AS product', 5)).toEqual([{ product: 15 }]);
    expect(
      await sql(`SELECT (generic_plans + custom_plans)::int AS runs
                 FROM pg_prepared_statements WHERE statement LIKE '%AS product'`),
    ).toEqual([{ runs: 2 }]);
  }));
