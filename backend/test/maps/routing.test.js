import { at, gridOf } from '../../../test/town/townPlan.js';
import { readJson } from '../../maps/mapFolder.js';
import { locateMap } from '../../maps/openMap.js';
import { loadEngine } from '../../maps/routing/engine.js';
import { createRouteEngine, routeRequest } from '../../maps/routing/routeEngine.js';
import { describeWithEngine, townMap } from './townMap.js';

describeWithEngine('routes through the test town', () => {
  const town = townMap();
  const route = (from, to) => town.routeEngine.route(from, to);
  const pathOf = async (from, to) => (await route(from, to)).points.map(gridOf);
  const hectometres = (drive) => drive && Math.round(drive.metres / 100);

  /** Where the car stops for a pin, which must be the same spot coming and going. */
  async function stopFor(pin) {
    const [going, coming] = [await pathOf(pin, at(0, 600)), await pathOf(at(0, 600), pin)];
    expect(coming.at(-1)).toBe(going[0]);
    return going[0];
  }

  test('a route starts and ends where the car stops, at an honest speed', async () => {
    const { metres, seconds, points } = await route(at(100, 30), at(1100, 30));
    expect([points[0], points.at(-1)].map(gridOf)).toEqual(['100,0', '1100,0']);
    expect(metres).toBeCloseTo(1000, -1);
    const kmPerHour = (metres / seconds) * 3.6;
    expect(kmPerHour).toBeGreaterThan(15);
    expect(kmPerHour).toBeLessThan(25);
  });

  test('the river is crossed by the bridge, and not by the ferry', async () => {
    expect(hectometres(await route(at(1200, 0), at(1620, 0)))).toBe(20);
  });

  test('a one-way street is driven one way', async () => {
    expect(hectometres(await route(at(100, 400), at(300, 400)))).toBe(2);
    expect(hectometres(await route(at(300, 400), at(100, 400)))).toBe(14);
  });

  test('a forbidden turn is not taken', async () => {
    expect(hectometres(await route(at(700, 400), at(800, 300)))).toBe(2);
    expect(hectometres(await route(at(700, 400), at(800, 500)))).toBe(16);
  });

  test('the short way wins over the quicker ring road', async () => {
    expect(hectometres(await route(at(0, 0), at(0, 1200)))).toBe(12);
  });

  test.each([
    ['along a track', 400],
    ['through a car park', 800],
  ])('no route cuts %s', async (_name, east) => {
    expect(hectometres(await route(at(east, 700), at(east, 1240)))).toBe(13);
  });

  test('traffic keeps left', async () => {
    const actor = (await loadEngine()).openGraph((await locateMap(town.dir)).files.graph);
    const request = {
      ...routeRequest(at(100, 0), at(400, 200)),
      directions_type: 'maneuvers',
      format: 'osrm',
    };
    const { steps } = (await actor.route(request)).routes[0].legs[0];
    expect(steps.map((step) => step.driving_side)).toEqual(['left', 'left', 'left']);
  });

  test('the same two points always give the same route, also at once', async () => {
    const routes = await Promise.all(
      Array.from({ length: 20 }, () => route(at(0, 0), at(1200, 1200))),
    );
    expect(routes[0].metres).toBeGreaterThan(2000);
    for (const other of routes) expect(other).toEqual(routes[0]);
  });

  test.each([
    ['on a riverbank, with a nearer road across', at(1470, 300), '1200,300'],
    ['on a riverbank, beside the bridge', at(1470, 750), '1200,750'],
    ['under the bridge', at(1300, 810), '1200,810'],
    [
      'on a corner house, whatever it is called',
      { lat: 5.10054, lng: -55.392867, label: 'Oma' },
      '790,0',
    ],
    ['with an address that the map lacks', { ...at(420, 50), label: 'Keizerstraat 9' }, '420,0'],
    ['with no address, on that spot', at(420, 50), '400,50'],
    ['far from the street in its label', { ...at(420, 250), label: 'Keizerstraat 9' }, '400,250'],
    ['beside a canal, with a nearer road across', at(300, -30), '300,-150'],
    ['beside a canal, with no road on its own side', at(900, -30), '900,0'],
    ['beside a cut-off piece of road', at(200, 105), '200,0'],
    ['beside a one-way with no way out', at(-4105, 1080), '-4000,1000'],
    ['beside a one-way with no way in', at(0, 1380), '0,1200'],
    ['behind a bollard', at(800, 1390), '800,1250'],
    ['on a lane too narrow for a car', at(400, -280), '400,-150'],
    ['in a car park', at(805, 1000), '800,1000'],
  ])('a pin %s is served from the right road', async (_name, pin, stop) => {
    expect(await stopFor(pin)).toBe(stop);
  });

  test('a pin more than 300 m from any connected road has no route', async () => {
    expect(await route(at(-3000, 1290), at(0, 0))).not.toBeNull();
    expect(await route(at(-3000, 1310), at(0, 0))).toBeNull();
    expect(await route(at(0, 0), at(-2900, -2000))).toBeNull();
  });

  test('each car gets its own drive, in order, whatever the others report', async () => {
    const cars = [at(1620, 0), { lat: 0, lng: 0 }, at(400, 0), at(-3000, 2500), at(1200, 0)];
    const drives = await town.routeEngine.drivesTo(cars, at(1200, 0));
    expect(drives.map(hectometres)).toEqual([20, null, 8, null, 0]);
  });

  test('several pickups each get the drive of every car', async () => {
    const cars = [at(0, 0), { lat: 0, lng: 0 }, at(400, 0)];
    const pins = [at(1200, 0), at(-3000, 2500), at(100, 0)];
    const drives = await town.routeEngine.drivesToEach(cars, pins);
    expect(drives.map((row) => row.map(hectometres))).toEqual([
      [12, null, 8],
      [null, null, null],
      [1, null, 3],
    ]);
  });

  test.each([
    ['puts a car on its own carriageway', at(1624, -100), 5, at(1620, 100), 2],
    ['leaves it on the nearer one if that runs its way', at(1624, -100), 180, at(1620, 100), 10],
    ['that fits no road is ignored', at(1624, -100), 90, at(1620, 100), 10],
    ['lets a car turn round on a two-way street', at(600, 0), 90, at(500, 0), 1],
  ])('a heading %s', async (_name, spot, heading, pickup, length) => {
    const car = { ...spot, heading };
    const [drives] = await town.routeEngine.drivesToEach([car, at(0, 0)], [pickup]);
    expect([drives[0], await route(car, pickup)].map(hectometres)).toEqual([length, length]);
  });

  test('a time that has wrapped round in the matrix is routed again', async () => {
    const { files } = await locateMap(town.dir);
    const actor = (await loadEngine()).openGraph(files.graph);
    const cells = { durations: [[2 ** 64], [150]], distances: [[0.1], [0.8]] };
    const { drivesToEach } = createRouteEngine(
      {
        route: (request) => actor.route(request),
        matrix: async () => ({ sources_to_targets: cells }),
      },
      await readJson(files.kerbs),
    );

    const { metres, seconds } = await route(at(1100, 0), at(1200, 0));
    expect(await drivesToEach([at(1100, 0), at(400, 0)], [at(1200, 0)])).toEqual([
      [
        { metres, seconds },
        { metres: 800, seconds: 150 },
      ],
    ]);
  });

  test('one car, no cars and a pickup off the map are all answered', async () => {
    const { drivesTo } = town.routeEngine;
    expect((await drivesTo([at(1400, 820)], at(1200, 0))).map(hectometres)).toEqual([10]);
    expect(await drivesTo([], at(0, 0))).toEqual([]);
    expect(await drivesTo([at(0, 0), at(400, 0)], { lat: 90, lng: 180 })).toEqual([null, null]);
  });

  test('all that search can offer can be driven to and from', async () => {
    const { places } = await readJson((await locateMap(town.dir)).files.gazetteer);
    const spots = places.flatMap((place) =>
      place.stops ? [...place.stops, ...place.houses] : place,
    );
    expect(spots.length).toBeGreaterThan(100);
    for (const spot of spots) await stopFor(spot);
  });
});
