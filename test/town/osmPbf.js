import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';

// Field numbers are those of OpenStreetMap's fileformat.proto and osmformat.proto.

const MEMBER_TYPES = ['node', 'way', 'relation'];
const ELEMENTS_PER_BLOCK = 8000;
const BLOB_FIELDS = { none: 1, zlib: 3, lz4: 6 };

function message(write) {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

const deltas = (numbers) => numbers.map((number, at) => number - (numbers[at - 1] ?? 0));

function fileBlock([type, content], blobField) {
  const blob = message((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(blobField, blobField === BLOB_FIELDS.zlib ? deflateSync(content) : content);
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const size = Buffer.alloc(4);
  size.writeUInt32BE(header.length);
  return Buffer.concat([size, header, blob]);
}

function writeNode(pbf, { id, lat, lng }) {
  pbf.writeSVarintField(1, id);
  pbf.writeSVarintField(8, Math.round(lat * 1e7));
  pbf.writeSVarintField(9, Math.round(lng * 1e7));
}

function writeWay(pbf, { id, refs }) {
  pbf.writeVarintField(1, id);
  pbf.writePackedSVarint(8, deltas(refs));
}

function writeRelation(pbf, { id, members }, indexOf) {
  const column = (valueOf) => members.map(valueOf);
  pbf.writeVarintField(1, id);
  pbf.writePackedVarint(
    8,
    column(({ role }) => indexOf(role)),
  );
  pbf.writePackedSVarint(9, deltas(column(({ ref }) => ref)));
  pbf.writePackedVarint(
    10,
    column(({ type }) => MEMBER_TYPES.indexOf(type)),
  );
}

function dataBlock(elements, groupField, write) {
  const strings = new Map([['', 0]]);
  const indexOf = (text) => strings.get(text) ?? strings.set(text, strings.size).get(text);
  const encode = (element) =>
    message((pbf) => {
      write(pbf, element, indexOf);
      pbf.writePackedVarint(2, Object.keys(element.tags).map(indexOf));
      pbf.writePackedVarint(3, Object.values(element.tags).map(indexOf));
    });
  const group = message((pbf) =>
    elements.forEach((element) => pbf.writeBytesField(groupField, encode(element))),
  );
  const table = message((pbf) => strings.forEach((_index, text) => pbf.writeStringField(1, text)));
  const block = message((pbf) => {
    pbf.writeBytesField(1, table);
    pbf.writeBytesField(2, group);
  });
  return ['OSMData', block];
}

function* dataBlocks(elements, groupField, write) {
  for (let first = 0; first < elements.length; first += ELEMENTS_PER_BLOCK) {
    yield dataBlock(elements.slice(first, first + ELEMENTS_PER_BLOCK), groupField, write);
  }
}

/** The bytes of an `.osm.pbf` file. With `lz4`, its blocks only claim to be compressed that way. */
export const osmPbf = ({ nodes, ways = [], relations = [], compression = 'zlib' }) =>
  Buffer.concat(
    [
      ['OSMHeader', message((pbf) => pbf.writeStringField(4, 'OsmSchema-V0.6'))],
      ...dataBlocks(nodes, 1, writeNode),
      ...dataBlocks(ways, 3, writeWay),
      ...dataBlocks(relations, 4, writeRelation),
    ].map((block) => fileBlock(block, BLOB_FIELDS[compression])),
  );
