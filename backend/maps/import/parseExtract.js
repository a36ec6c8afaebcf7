import { inflateSync } from 'node:zlib';
import { parse } from 'osm-pbf-parser-node';
import { PbfReader } from 'pbf';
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

// Field numbers are those of OpenStreetMap's fileformat.proto.
function readHeaderField(field, header, pbf) {
  if (field === 1) header.type = pbf.readString();
  if (field === 3) header.size = pbf.readVarint();
}

const OTHER_COMPRESSIONS = { 4: 'LZMA', 5: 'bzip2', 6: 'LZ4', 7: 'Zstandard' };

function readBlobField(field, blob, pbf) {
  if (field === 1) blob.content = pbf.readBytes();
  if (field === 3) blob.content = inflateSync(pbf.readBytes());
  blob.otherCompression ??= OTHER_COMPRESSIONS[field];
}

/** Splits the file into blocks. The parser's own stream would, but it crashes on a damaged file. */
function* dataBlocksOf(bytes, source) {
  let offset = 0;
  function take(size) {
    offset += size;
    if (offset > bytes.length) throw new RangeError('A block runs past the end of the file');
    return bytes.subarray(offset - size, offset);
  }
  const readMessage = (size, readField) => new PbfReader(take(size)).readFields(readField, {});

  while (offset < bytes.length) {
    const { type, size } = readMessage(take(4).readUInt32BE(), readHeaderField);
    const { content, otherCompression } = readMessage(size, readBlobField);
    if (otherCompression && type === 'OSMHeader') {
      throw new SetupError(
        `${source} is compressed with ${otherCompression}. Save it again with \`osmium cat\`.`,
      );
    }
    if (!content) throw new TypeError('A block is empty');
    if (type === 'OSMData') yield content;
    else if (type !== 'OSMHeader') throw new TypeError('A block is of no known type');
  }
}

function readElements(bytes, source) {
  const store = createNodeStore();
  const lists = { node: [], way: [], relation: [] };
  try {
    for (const block of dataBlocksOf(bytes, source)) {
      for (const element of parse(block, { withTags: true })) {
        if (element.type === 'node') store.add(element);
        if (element.tags || element.type === 'way')
          lists[element.type].push({ tags: {}, ...element });
      }
    }
  } catch (cause) {
    if (cause instanceof SetupError) throw cause;
    throw new SetupError(`${source} is cut off or damaged. Download it again.`, { cause });
  }
  return { store, lists };
}

/** Reads an `.osm.pbf` into `{ taggedNodes, ways, relations, positionOf }`. */
export function parseExtract(bytes, source) {
  if (bytes.length === 0) throw new SetupError(`${source} is empty.`);
  if (!bytes.subarray(0, 32).includes('OSMHeader')) {
    throw new SetupError(`${source} is not an OpenStreetMap extract in .osm.pbf format.`);
  }
  const { store, lists } = readElements(bytes, source);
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
