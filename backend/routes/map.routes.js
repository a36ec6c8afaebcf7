export function addMapRoutes(router, allow, map) {
  router.get('/map/style.json', allow.anyone, map.style);
  router.get('/map/tiles/:version/:z/:x/:y.pbf', allow.anyone, map.tile);
  // There is one font, and it answers for any stack that a layer asks for.
  router.get('/map/glyphs/:fontStack/:range.pbf', allow.anyone, map.glyphs);
}
