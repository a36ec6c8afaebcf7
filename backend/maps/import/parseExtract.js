import { inflateSync } from 'node:zlib';
import { OSMTransform, parse } from 'osm-pbf-parser-node';
import { SetupError } from '../../utils/setupError.js';

/** The positions of millions of nodes, in far less memory than a Map would take. */
function createNodeStore() {
  const [ids, lngs, lats] = [[], [], []];
  return {
    add({ id, lon, lat }) {
      ids.push(id);
      lngs.push(lon);
      lats.push(lat);
    },
    isSorted: () => ids.every((id, at) => at === 0 || ids[at - 1] < id),
    /** `[lng, lat]`, or undefined for a node that was clipped from the extract. */
    positionOf(id) {
      let [low, high] = [0, ids.length];
      while (low < high) {
        const middle = (low + high) >>> 1;
        if (ids[middle] < id) low = middle + 1;
        else high = middle;
      }
      return ids[low] === id ? [lngs[low], lats[low]] : undefined;
    },
  };
}

async function readElements(bytes) {
  const store = createNodeStore();
  const lists = { node: [], way: [], relation: [] };
  // The parser throws from inside its stream, which can be caught only if it gets one single write.
  const blocks = new OSMTransform({ writeRaw: true }).end(bytes);
  for await (const block of blocks) {
    const isHeader = Array.isArray(block);
    for (const element of isHeader ? [] : parse(inflateSync(block), blocks)) {
      if (element.type === 'node') store.add(element);
      if (element.tags || element.type === 'way')
        lists[element.type].push({ tags: {}, ...element });
    }
  }
  return { store, lists };
}

/** Reads an `.osm.pbf` into `{ taggedNodes, ways, relations, positionOf }`. */
export async function parseExtract(bytes, source) {
  if (bytes.length === 0) throw new SetupError(`${source} is empty.`);
  if (!bytes.subarray(0, 32).includes('OSMHeader')) {
    throw new SetupError(`${source} is not an OpenStreetMap extract in .osm.pbf format.`);
  }
  const { store, lists } = await readElements(bytes).catch((cause) => {
    throw new SetupError(`${source} is cut off or damaged. Download it again.`, { cause });
  });
  if (!store.isSorted()) {
    throw new SetupError(`${source} is not sorted by id. Run it through \`osmium sort\` first.`);
  }
  return {
    taggedNodes: lists.node,
    ways: lists.way,
    relations: lists.relation,
    positionOf: store.positionOf,
  };
}
