import sharp from 'sharp';
import { refusal, worldPerTest } from '../../../test/support/jestWorld.js';

const world = worldPerTest();

const AS_FILE = { 'content-type': 'application/octet-stream' };

test.each([
  [{ progressive: true }, 20],
  [{ progressive: false }, 65],
])('a JPEG of 108 megapixels is refused by its header (%j)', async (encoding, most) => {
  const [ops, driver] = await Promise.all([world.addOps(), world.addDriver()]);
  const file = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .jpeg(encoding)
    .toBuffer();
  const frameAt = file.indexOf(Buffer.from([0xff, encoding.progressive ? 0xc2 : 0xc0]));
  file.writeUInt16BE(9000, frameAt + 5);
  file.writeUInt16BE(12_000, frameAt + 7);

  const reply = await ops.post(`/ops/drivers/${driver.id}/photo`, file, AS_FILE);
  expect(reply).toMatchObject(refusal(422, 'not_a_photo'));
  expect(reply.body.error.message).toContain(`${most} megapixel`);
});

test('deeply nested JSON is refused, as a body and as a file', async () => {
  const ops = await world.addOps();
  const ring = '[[-55.2,5.8],[-55.1,5.8],[-55.1,5.9],[-55.2,5.8]]';
  const crs = '['.repeat(40_000) + ']'.repeat(40_000);
  const polygon = `{"type":"Polygon","coordinates":[${ring}],"crs":${crs}}`;

  expect(
    await ops.post('/ops/areas', Buffer.from(`{"name":"Deep","polygon":${polygon}}`)),
  ).toMatchObject(refusal(400, 'invalid_input'));
  expect(await ops.post('/ops/areas/read-file', Buffer.from(polygon), AS_FILE)).toMatchObject(
    refusal(422, 'not_geojson'),
  );
});
