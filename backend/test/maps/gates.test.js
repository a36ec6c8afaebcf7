import { at, createPlan, gridOf } from '../../../test/town/townPlan.js';
import { openMap } from '../../maps/openMap.js';
import { describeWithEngine, importTown, scratchPaths } from './townMap.js';

const GATES = [
  [{ barrier: 'gate' }, 400],
  [{ barrier: 'gate', access: 'private' }, 4400],
  [{ barrier: 'gate', locked: 'yes' }, 4400],
  [{ barrier: 'lift_gate', motorcar: 'private' }, 4400],
  [{ barrier: 'sliding_gate', access: 'private' }, 4400],
].map(([tags, metres], index) => ({ tags, metres, east: index * 1000 }));

/** One long street with the gates in it, and a way round each. */
function gatedTown() {
  const { node, way, elements } = createPlan();
  for (const { tags, east } of GATES) {
    const street = (...points) =>
      way(points.map(([x, y = 0]) => `${east + x},${y}`).join(' '), { highway: 'residential' });
    street([0], [100], [190], [200], [210], [300], [1000]);
    street([100], [100, 2000], [300, 2000], [300]);
    node(`${east + 200},0`, tags);
  }
  way('0,0 0,-100 0,-900', { highway: 'residential' });
  node('0,-100', { barrier: 'gate', access: 'private' });
  return elements();
}

describeWithEngine('gates', () => {
  const pathOf = scratchPaths();
  let routeEngine;

  beforeAll(async () => {
    await importTown(pathOf('gated'), gatedTown());
    ({ routeEngine } = await openMap(pathOf('gated')));
  });

  test.each(GATES)('the way past $tags is $metres m', async ({ east, metres }) => {
    const route = await routeEngine.route(at(east + 10, 0), at(east + 410, 0));
    expect(route.metres).toBeCloseTo(metres, -2);
  });

  test('a home behind a private gate is still served, at an honest time', async () => {
    const { points, seconds } = await routeEngine.route(at(50, 0), at(0, -800));
    expect(gridOf(points.at(-1))).toBe('0,-800');
    expect(seconds).toBeLessThan(300);
  });
});
