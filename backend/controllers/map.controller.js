import { gunzipSync } from 'node:zlib';
import { glyphsOf } from '../maps/tiles/glyphs.js';
import { mapStyle } from '../maps/tiles/mapStyle.js';
import { isTileAddress } from '../maps/tiles/tileCutter.js';
import { Refusal } from '../utils/refusal.js';

const KEEP = {
  forGood: 'public, max-age=31536000, immutable',
  aMonth: 'public, max-age=2592000',
  untilChanged: 'no-cache',
};

function sendGzipped(req, res, gzipped) {
  res.type('application/x-protobuf').vary('Accept-Encoding');
  if (req.acceptsEncodings('gzip')) res.set('Content-Encoding', 'gzip').end(gzipped);
  else res.end(gunzipSync(gzipped));
}

export const createMapController = ({ baseMap }) => ({
  style(req, res) {
    const mapUrl = `${req.protocol}://${req.host}/map`;
    const scheme = req.query.scheme === 'dark' ? 'dark' : 'light';
    res.set('Cache-Control', KEEP.untilChanged).json(mapStyle(baseMap, { mapUrl, scheme }));
  },

  tile(req, res) {
    const address = [req.params.z, req.params.x, req.params.y].map(Number);
    if (!isTileAddress(...address)) throw new Refusal('not_found');

    // A phone with an older style, or a second server on a newer map, still gets a picture.
    const isCurrent = req.params.version === baseMap.version;
    res.set('Cache-Control', isCurrent ? KEEP.forGood : KEEP.untilChanged);
    const tile = baseMap.tile(...address);
    if (tile) sendGzipped(req, res, tile);
    else res.status(204).end();
  },

  glyphs(req, res) {
    const glyphs = glyphsOf(req.params.range);
    if (!glyphs) throw new Refusal('not_found');
    res.set('Cache-Control', KEEP.aMonth);
    sendGzipped(req, res, glyphs);
  },
});
