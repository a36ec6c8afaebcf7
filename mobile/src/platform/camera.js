import { CITY_CENTRE } from '@tyari/common/city.js';

export const CITY_CAMERA = { centre: CITY_CENTRE, zoom: 12 };
export const CAMERA_MOVE_MS = 600;
export const ZOOM_RANGE = { minZoom: 8, maxZoom: 18 };

/** Padding given as one number, or for some sides, as all four sides. */
export function sidesOf(padding = 0) {
  const all = typeof padding === 'number' ? padding : 0;
  return { top: all, right: all, bottom: all, left: all, ...padding };
}
