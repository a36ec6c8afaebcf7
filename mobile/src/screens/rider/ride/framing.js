import { decodeRoute, metresBetween } from '@tyari/common/geo.js';
import { boundsAround, pointsOfTrip } from '@tyari/common/mapLayers.js';
import { isDriven } from '@tyari/common/rideStates.js';

const CLOSE_ENOUGH_METRES = 300;
const ZOOM_IN_AT_SHARE_LEFT = 0.6;
// The camera's padding shows this much beyond its bounds.
const MARGIN_SHARE = 0.08;

const targetOf = (ride) => (ride.startedAt ? ride.dropoff : ride.pickup);

/** What the map keeps in view: the car and the road still ahead, to the pickup or the destination. */
export function pointsToFrame(ride, car) {
  if (!car || !isDriven(ride.status)) return pointsOfTrip(ride);
  const geometry = ride.status === 'in_progress' ? ride.routeGeometry : ride.approachGeometry;
  if (!geometry) return [car, targetOf(ride)];
  const route = decodeRoute(geometry);
  const distances = route.map((point) => metresBetween(point, car));
  return [car, ...route.slice(distances.indexOf(Math.min(...distances))), targetOf(ride)];
}

function leavesView(ride, framedCar, car) {
  const [west, south, east, north] = boundsAround(pointsToFrame(ride, framedCar));
  const margin = Math.max(east - west, north - south) * MARGIN_SHARE;
  return Math.max(west - car.lng, car.lng - east, south - car.lat, car.lat - north) > margin;
}

function isMuchNearer(ride, framedCar, car) {
  const framedGap = metresBetween(framedCar, targetOf(ride));
  const gap = metresBetween(car, targetOf(ride));
  return framedGap > CLOSE_ENOUGH_METRES && gap < framedGap * ZOOM_IN_AT_SHARE_LEFT;
}

/**
 * The position to frame when the car moves. A camera that followed every move would never rest, so
 * it waits until it has to. It zooms in on `from`, since the marker has yet to glide to `to`.
 */
export function carToFrame(ride, framedCar, { from, to }) {
  if (!framedCar || !from || !to || leavesView(ride, framedCar, to)) return to;
  return isMuchNearer(ride, framedCar, from) ? from : framedCar;
}
