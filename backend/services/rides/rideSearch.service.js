import { may } from '@tyari/common/access.js';
import { receiptNumber } from '../../models/receipt.model.js';
import { spanOf } from '../../utils/dayRange.js';
import { readPhone } from '../../utils/phone.js';
import { listedRideView, timelineEventView } from '../../views/opsRide.view.js';

const TYPED_RECEIPT = /^(?:TY(\d{1,9})|(\d{7}))$/;
const RIDE_ID = /^[\dA-F]{32}$/;

/** What a search would be as a ride's id, a whole phone number and a receipt number. */
function exactKeysOf(q) {
  const compact = q.toUpperCase().replace(/[^\p{L}\d]/gu, '');
  const [, afterPrefix, inFull] = compact.match(TYPED_RECEIPT) ?? [];
  const count = afterPrefix ?? inFull;
  return {
    rideId: RIDE_ID.test(compact) ? compact : null,
    phone: (/^\d+$/.test(compact) && readPhone(q)?.number) || null,
    receiptNumber: count ? receiptNumber(Number(count)) : null,
  };
}

export function createRideSearchService({ db, rideReader }) {
  /** Reads `q` as narrowly as still finds something: as an exact key, as one run, as loose words. */
  async function search(user, q, filters) {
    // Whoever may not see riders' numbers could otherwise work one out, digit by digit.
    const byRiderPhone = may(user, 'dispatch');
    const keys = exactKeysOf(q);
    const exact = await db.Ride.readTermsOfKeys({ ...keys, byRiderPhone });
    if (exact.length > 0) return db.Ride.search(exact, filters);

    const searchWords = async (words) =>
      db.Ride.search(await db.Ride.readTermsOfWords({ words, byRiderPhone }), filters);
    if (keys.phone) return searchWords([keys.phone]);

    // The parts of "PE 10-01" or "Keizerstraat 12" belong together.
    const words = q.split(' ');
    const asOneRun = words.length > 1 && /\d/.test(q) && (await searchWords([q]));
    return asOneRun.rows?.length > 0 ? asOneRun : searchWords(words);
  }

  async function list(user, { q, ...given }) {
    const filters = { ...given, ...spanOf(given) };
    const { rows, nextCursor } = await (q
      ? search(user, q, filters)
      : db.Ride.readOpsPage(filters));
    return { rides: rows.map((row) => listedRideView(row, user)), nextCursor, searchedDays: null };
  }

  async function followUpOf({ id: rideId, riderId, driverId }, replacedCars) {
    const driverIds = [driverId, ...replacedCars.map((car) => car.driverId)];
    const [feedback, notes, alarms, pairs] = await Promise.all([
      db.Rating.readOf(rideId),
      db.RideNote.readOf(rideId),
      db.Alarm.readOf(rideId),
      db.SeparatedPair.readOf(riderId),
    ]);
    return {
      feedback,
      notes,
      alarms,
      keptApart: pairs.filter((pair) => driverIds.includes(pair.driverId)),
    };
  }

  async function read(user, rideId) {
    const ride = await rideReader.read(user, rideId);
    const [events, driver, replacedCars] = await Promise.all([
      db.RideEvent.readTimeline(rideId),
      db.User.findByPk(ride.driverId),
      db.ReplacedCar.readOf(rideId),
    ]);
    return {
      ride,
      events: events.map((event) => timelineEventView(event, user)),
      entries: await db.ledger.readEntries(rideId),
      driverPhone: driver?.phone ?? null,
      replacedCars,
      ...(may(user, 'dispatch') && (await followUpOf(ride, replacedCars))),
    };
  }

  return { list, read };
}
