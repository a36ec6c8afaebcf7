import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sumBy } from 'es-toolkit/math';
import { SetupError } from '../../utils/setupError.js';
import { buildGazetteer } from '../gazetteer/buildGazetteer.js';
import { buildFiles, checkFolderIsOurs, publishBuild, writeJson } from '../mapFolder.js';
import { loadEngine } from '../routing/engine.js';
import { createKerbFinder } from '../routing/kerbFinder.js';
import { boundsOf } from '../shapes.js';
import { drawnFeatures } from '../tiles/drawnFeatures.js';
import { attributionWith } from '../tiles/mapStyle.js';
import { writeTileArchive } from '../tiles/tileArchive.js';
import { createTileCutter } from '../tiles/tileCutter.js';
import { buildGraph } from './buildGraph.js';
import { collectKerbs } from './kerbs.js';
import { loadExtract } from './loadExtract.js';
import { networkXml } from './networkXml.js';
import { osmFeatures } from './osmFeatures.js';
import { parseExtract } from './parseExtract.js';
import { roadNetwork } from './roadNetwork.js';
import { seaFeatures } from './sea.js';

const SEA_MARGIN_DEGREES = 0.3;

function frameAround(features) {
  const [west, south, east, north] = boundsOf(features);
  const margin = SEA_MARGIN_DEGREES;
  return [west - margin, south - margin, east + margin, north + margin];
}

function countPlaces({ places }) {
  const streets = places.filter(({ category }) => category === 'street');
  return {
    streets: streets.length,
    places: places.length - streets.length,
    houseNumbers: sumBy(streets, ({ houses }) => houses.length),
  };
}

async function buildInto(workDir, extract, network, report) {
  const files = buildFiles(workDir);

  report('Building the routing graph');
  await buildGraph(networkXml(network, extract), workDir, files.graph);
  const features = osmFeatures(extract);
  const kerbs = collectKerbs(network, features, extract.positionOf);
  await writeJson(files.kerbs, kerbs);

  report('Indexing streets, places and house numbers');
  const gazetteer = buildGazetteer(features, createKerbFinder(kerbs).forPin);
  await writeJson(files.gazetteer, gazetteer);

  report('Drawing the base map');
  const bounds = frameAround(features);
  const sea = seaFeatures(
    extract,
    bounds,
    network.map(({ refs }) => extract.positionOf(refs[0])),
  );
  const cutter = createTileCutter(drawnFeatures([...features, ...sea], gazetteer.places));
  const tiles = await writeTileArchive(files, cutter);

  return { bounds, counts: { roads: network.length, ...countPlaces(gazetteer), tiles } };
}

/**
 * Builds routing, search and the base map from an OpenStreetMap extract, and returns its counts.
 * `dir` is not touched until everything is built, so a failed import leaves the old map in place.
 * `credit` is plain text for an extract that owes credit to someone besides OpenStreetMap.
 */
export async function importMap({ source, dir, credit, report = () => {} }) {
  await checkFolderIsOurs(dir);
  await loadEngine();
  const extract = parseExtract(await loadExtract(source, report), source);

  report('Finding the connected roads');
  const network = roadNetwork(extract);
  if (network.length === 0) {
    throw new SetupError(`${source} holds no roads. It is cut off, or the wrong extract.`);
  }

  const workDir = await mkdtemp(path.join(tmpdir(), 'tyari-map-'));
  try {
    const { bounds, counts } = await buildInto(workDir, extract, network, report);
    await publishBuild(dir, workDir, { bounds, counts, attribution: attributionWith(credit) });
    const { roads, streets, places, houseNumbers, tiles } = counts;
    report(
      `The map is in ${dir}: ${roads} roads, ${streets} named streets, ${places} places, ` +
        `${houseNumbers} house numbers and ${tiles} tiles.`,
    );
    return counts;
  } finally {
    await rm(workDir, { recursive: true, force: true });
  }
}
