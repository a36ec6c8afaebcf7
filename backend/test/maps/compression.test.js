import { osmPbf } from '../../../test/town/osmPbf.js';
import { testTown } from '../../../test/town/testTown.js';
import { parseExtract } from '../../maps/import/parseExtract.js';

const TOWN = testTown();
const parseWith = (compression) => parseExtract(osmPbf({ ...TOWN, compression }), 'town.osm.pbf');

test('an uncompressed extract reads as the usual one does', () => {
  const { ways, taggedNodes, relations } = parseWith('zlib');

  expect(ways).toHaveLength(TOWN.ways.length);
  expect(parseWith('none')).toMatchObject({ ways, taggedNodes, relations });
});

test('a compression that we cannot read is named, and not called damage', () => {
  expect(() => parseWith('lz4')).toThrow('is compressed with LZ4');
});
