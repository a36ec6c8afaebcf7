import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, readdir, rename, truncate, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { osmPbf } from '../../../test/town/osmPbf.js';
import { testTown } from '../../../test/town/testTown.js';
import { at, createPlan, gridOf } from '../../../test/town/townPlan.js';
import { importMap } from '../../maps/import/importMap.js';
import { MANIFEST, readManifest, writeJson } from '../../maps/mapFolder.js';
import { locateMap, openMap } from '../../maps/openMap.js';
import { describeWithEngine, importTown, scratchPaths } from './townMap.js';

const COMMAND = fileURLToPath(new URL('../../commands/importMap.js', import.meta.url));
const TOWN = testTown();
const EXTRACT = osmPbf(TOWN);

function serveExtract(req, res) {
  if (req.url === '/latest') res.writeHead(302, { Location: '/town' }).end();
  else if (req.url === '/town') res.end(EXTRACT);
  else if (req.url === '/cut') {
    res.writeHead(200, { 'Content-Length': EXTRACT.length });
    res.write(EXTRACT.subarray(0, 500), () => res.destroy());
  } else res.writeHead(404).end();
}

async function hectometresIn(map, from, to) {
  return Math.round((await map.routeEngine.route(from, to)).metres / 100);
}

describeWithEngine('importing a map', () => {
  const pathOf = scratchPaths();
  const server = createServer(serveExtract);
  const urlOf = (name) => `http://127.0.0.1:${server.address().port}/${name}`;

  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    await importTown(pathOf('old'));
  });
  afterAll(() => once(server.close(), 'close'));

  async function expectRefusal(source, cause) {
    const dir = pathOf('old');
    const state = async () => [await readManifest(dir), await readdir(dir, { recursive: true })];
    const before = await state();
    await expect(importMap({ source, dir })).rejects.toThrow(cause);
    expect(await state()).toEqual(before);
  }

  const runCommand = (...args) =>
    promisify(execFile)(process.execPath, [COMMAND, ...args], {
      env: {
        ...process.env,
        MAP_DIR: pathOf('by command'),
        MAP_SOURCE: '',
        MAP_CREDIT: '© Kaart & <Co>',
      },
    });

  test('the command follows a URL, shows progress, ends with counts and adds the credit as text', async () => {
    const { stdout } = await runCommand(urlOf('latest'));
    expect(stdout).toMatch(
      /^Downloading .*routing graph.* \d+ named streets, 12 places, 4 house numbers/s,
    );
    const map = await openMap(pathOf('by command'));
    expect(await hectometresIn(map, at(0, 0), at(400, 0))).toBe(4);
    expect(map.baseMap.attribution).toMatch(/^© Kaart &amp; &lt;Co&gt; <a .*OpenStreetMap/);
  });

  test('the command says what it needs when it has no source', async () => {
    await expect(runCommand()).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('set MAP_SOURCE'),
    });
  });

  test.each([
    ['empty', '', 'is empty'],
    ['cut off', EXTRACT.subarray(0, -40), 'is cut off or damaged'],
    ['damaged inside a block', Buffer.from(EXTRACT).fill(7, 200, 260), 'is cut off or damaged'],
    ['damaged between blocks', Buffer.from(EXTRACT).fill(7, 20, 90), 'is cut off or damaged'],
    ['a web page', '<!doctype html><title>Moved</title>', 'is not an OpenStreetMap extract'],
    ['without roads', osmPbf({ nodes: TOWN.nodes }), 'holds no roads'],
    ['unsorted', osmPbf({ ...TOWN, nodes: TOWN.nodes.toReversed() }), 'is not sorted'],
  ])('a file that is %s is refused, and the old map stays', async (name, bytes, cause) => {
    await writeFile(pathOf(name), bytes);
    await expectRefusal(pathOf(name), cause);
  });

  test('a missing file, a folder and a failed download are refused too', async () => {
    await expectRefusal(pathOf('absent.osm.pbf'), 'there is no such file');
    await expectRefusal(pathOf(), 'it is a folder');
    await expectRefusal(urlOf('absent'), 'answered 404');
    await expectRefusal(urlOf('cut'), 'was cut off');
  });

  test('a folder that is not a map is left alone', async () => {
    await mkdir(pathOf('documents'));
    await writeFile(pathOf('documents', 'letter.txt'), 'Dear');
    await expect(importTown(pathOf('documents'))).rejects.toThrow('is not a Tyari map');
    expect(await readdir(pathOf('documents'))).toEqual(['letter.txt']);
  });

  test('a clipped way is not joined across its missing node', async () => {
    const nodes = TOWN.nodes.filter((node) => gridOf(node) !== '400,0');
    await importTown(pathOf('clipped'), { ...TOWN, nodes });
    expect(await hectometresIn(await openMap(pathOf('clipped')), at(0, 0), at(800, 0))).toBe(16);
  });

  test('a road of very many nodes is imported whole', async () => {
    const plan = createPlan();
    const points = Array.from({ length: 15_001 }, (_, metres) => `${metres},0`);
    for (let first = 0; first < points.length - 1; first += 500) {
      plan.way(points.slice(first, first + 501).join(' '), { highway: 'primary' });
    }
    expect(await importTown(pathOf('long'), plan.elements())).toMatchObject({ roads: 30 });
  });

  test('a new import disturbs no running server, changes tile URLs and clears older builds', async () => {
    const dir = pathOf('refreshed');
    await importTown(dir);
    await importTown(dir);
    await writeFile(pathOf('refreshed', 'notes.txt'), 'Kept');
    const running = await openMap(dir);
    await importTown(dir, {
      ...TOWN,
      ways: TOWN.ways.filter(({ tags }) => tags.name !== 'Keizerstraat'),
    });
    const restarted = await openMap(dir);

    expect(await hectometresIn(running, at(0, 0), at(400, 0))).toBe(4);
    expect(await hectometresIn(restarted, at(0, 0), at(400, 0))).toBe(12);
    expect(restarted.baseMap.version).not.toBe(running.baseMap.version);
    const { build, previousBuild } = await readManifest(dir);
    expect((await readdir(dir)).sort()).toEqual(
      [build, previousBuild, 'notes.txt', MANIFEST].sort(),
    );
  });

  test('a built map can be moved', async () => {
    await importTown(pathOf('here'));
    await rename(pathOf('here'), pathOf('there'));
    expect(await hectometresIn(await openMap(pathOf('there')), at(0, 0), at(400, 0))).toBe(4);
  });

  test('a missing, damaged or outdated map is not opened, and the error says how to fix it', async () => {
    const dir = pathOf('faulty');
    await expect(openMap(dir)).rejects.toThrow(/There is no map.*npm run map:import/);

    await importTown(dir);
    const { manifest, files } = await locateMap(dir);
    await truncate(files.graph, 100);
    await expect(openMap(dir)).rejects.toThrow(/damaged.*graph\.tar.*npm run map:import/);

    await writeJson(pathOf('faulty', MANIFEST), { ...manifest, format: 0 });
    await expect(openMap(dir)).rejects.toThrow(/another version.*npm run map:import/);
  });
});
