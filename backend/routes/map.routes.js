import { Router } from 'express';
import { mapController } from '../controllers/map.controller.js';

export function mapRoutes({ baseMap }) {
  const controller = mapController({ baseMap });
  const router = Router();
  router.get('/style.json', controller.style);
  router.get('/tiles/:version/:z/:x/:y.pbf', controller.tile);
  // There is one font, and it answers for any stack that a layer asks for.
  router.get('/glyphs/:fontStack/:range.pbf', controller.glyphs);
  return router;
}
