import { formatCoordinates } from '@tyari/common/coordinates.js';
import { encodeRoute } from '@tyari/common/geo.js';
import { flatMetres } from '../../maps/shapes.js';
import { canDoRide } from './eligibility.js';

const MOST_CARS_ROUTED = 25;
const MOST_CARS_LISTED = 8;

/** Where a rider who is aboard may be, the likeliest spot first. */
function spotsOf(driver, { startedAt }) {
  if (driver.lastSeenAt < startedAt) return [];
  return [
    !driver.doubtedSince && { lat: driver.lastLat, lng: driver.lastLng },
    driver.trustedLat !== null && { lat: driver.trustedLat, lng: driver.trustedLng },
  ].filter(Boolean);
}

/** What another car would have to drive for a ride, and which cars could. */
export function createCarChoiceService({ db, clock, placeEdits, roads }) {
  async function placeAt(spot) {
    const { label, detail } = await placeEdits.nameSpot(spot);
    return { ...spot, label: label ?? formatCoordinates(spot), detail };
  }

  /** With the rider aboard it starts where the car is and, if that is known, has a `geometry`. */
  async function tripLeft(ride) {
    const trip = await db.Ride.readTrip(ride.id);
    if (ride.status !== 'in_progress') return trip;

    for (const spot of spotsOf(await db.Driver.findByPk(ride.driverId), ride)) {
      const route = await roads.trip(spot, trip.dropoff);
      if (!route) continue;
      return {
        ...trip,
        pickup: await placeAt(spot),
        geometry: encodeRoute(route.points),
        tripMetres: Math.round(route.metres),
        tripSeconds: route.seconds,
      };
    }
    return trip;
  }

  /** Gives `{ car, drive }` for the free cars that can do the trip, or for just one driver's. */
  async function findCars(trip, driverId) {
    const now = clock.now();
    const isAble = ({ car, drive }) => drive && canDoRide({ car, ride: trip, drive, now });
    const cars = (await db.planning.readCars(now))
      .filter((car) => !car.freeAt && car.driverId === (driverId ?? car.driverId))
      .map((car) => ({ car, drive: { metres: flatMetres(car, trip.pickup), seconds: 0 } }))
      .filter(isAble)
      .sort((one, other) => one.drive.metres - other.drive.metres)
      .slice(0, MOST_CARS_ROUTED)
      .map(({ car }) => car);
    if (cars.length === 0) return [];

    const [drives] = await roads.drivesToEach(cars, [trip.pickup]);
    return cars
      .map((car, index) => ({ car, drive: drives[index] }))
      .filter(isAble)
      .sort((one, other) => one.drive.seconds - other.drive.seconds)
      .slice(0, MOST_CARS_LISTED);
  }

  async function list(ride) {
    const trip = await tripLeft(ride);
    const found = await findCars(trip);
    const drivers = await db.Driver.findAll({
      where: { userId: found.map(({ car }) => car.driverId) },
      include: 'vehicle',
    });
    const cars = found.map(({ car: { driverId }, drive }) => {
      const { fullName, vehicle } = drivers.find(({ userId }) => userId === driverId);
      return { driverId, driverName: fullName, plate: vehicle.plate, pickupSeconds: drive.seconds };
    });
    return { pickup: trip.pickup, cars };
  }

  return { tripLeft, findCars, list };
}
