import { SECOND } from '@tyari/common/limits.js';
import { stretchesOf } from '@tyari/common/track.js';
import {
  endsOf,
  isFix,
  isPlaced,
  legsOf,
  metresFrom,
  withoutStrays,
} from '../services/tracks/trackPoints.js';

const GAP_AFTER_MS = 30 * SECOND;

function fixesOf({ points }, legNumber) {
  const fixes = points.filter(isFix);
  const sound = withoutStrays(fixes);
  const isAfterGap = (fix, before) => (before ? fix.at - before.at > GAP_AFTER_MS : legNumber > 0);
  const gaps = new Map(sound.map((fix, index) => [fix, isAfterGap(fix, sound[index - 1])]));
  return fixes.map((fix) => ({
    lat: fix.lat,
    lng: fix.lng,
    at: new Date(fix.at),
    ...(gaps.get(fix) && { afterGap: true }),
    ...(!gaps.has(fix) && { stray: true }),
  }));
}

function tapsOf({ points, pickup }, dropoff) {
  const pins = { arrive: pickup, start: pickup, end: dropoff };
  return points
    .filter((point) => !isFix(point))
    .map(({ kind: step, at, ...tap }) => ({
      step,
      at: new Date(at),
      ...tap,
      metresFromPin: pins[step] && isPlaced(tap) ? Math.round(metresFrom(tap, pins[step])) : null,
    }));
}

export function trackView(ride) {
  const legs = legsOf(ride);
  const { dropoff } = endsOf(ride);
  return { track: legs.flatMap(fixesOf), taps: legs.flatMap((leg) => tapsOf(leg, dropoff)) };
}

const gpxPoint = (tag, { lat, lng, at }, more = '') =>
  `<${tag} lat="${lat.toFixed(6)}" lon="${lng.toFixed(6)}"><time>${at.toISOString()}</time>${more}</${tag}>`;

/** GPX 1.1, with a segment for each stretch. It holds no typed text, so nothing needs escaping. */
export const trackGpx = (rideId, { track, taps }) =>
  [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Tyari" xmlns="http://www.topografix.com/GPX/1/1">',
    ...taps.filter(isPlaced).map((tap) => gpxPoint('wpt', tap, `<name>${tap.step}</name>`)),
    `<trk><name>${rideId}</name>`,
    ...stretchesOf(track).flatMap((stretch) => [
      '<trkseg>',
      ...stretch.map((fix) => gpxPoint('trkpt', fix)),
      '</trkseg>',
    ]),
    '</trk>',
    '</gpx>\n',
  ].join('\n');
