import { HOME_COUNTRY } from '@tyari/common/city.js';
import { localDay, plusDays } from '@tyari/common/cityTime.js';
import { LONGEST_REPORT_DAYS, RIDE_WORDS_SEARCHED_DAYS } from '@tyari/common/limits.js';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { receiptNumber } from '../../models/receipt.model.js';
import { spanOf } from '../../utils/dayRange.js';

const TYPED_RECEIPT = /^(?:TY(\d{1,9})|(\d{7}))$/;
const RIDE_ID = /^[\dA-F]{32}$/;

/** What a search would be as a plate, a ride's id, a phone number and a receipt number. */
function exactKeysOf(q) {
  const plateKey = q.toUpperCase().replace(/[^\p{L}\d]/gu, '');
  const [, afterPrefix, inFull] = plateKey.match(TYPED_RECEIPT) ?? [];
  const count = afterPrefix ?? inFull;
  const phone = parsePhoneNumberFromString(q, { defaultCountry: HOME_COUNTRY, extract: false });
  return {
    plateKey,
    rideId: RIDE_ID.test(plateKey) ? plateKey : null,
    phone: phone?.number ?? null,
    receiptNumber: count ? receiptNumber(Number(count)) : null,
  };
}

export function createRideSearchService({ db, clock, rideReader }) {
  /** A week, unless both ends are given. That keeps a search for words as quick in year ten as now. */
  function daysToSearch({ from, to }) {
    const week = RIDE_WORDS_SEARCHED_DAYS - 1;
    if (from) return { from, to: to ?? plusDays(from, week) };
    const last = to ?? localDay(clock.now());
    return { from: plusDays(last, -week), to: last };
  }

  async function list({ q, ...filters }) {
    const exact = q ? await db.Ride.findExactMatches(exactKeysOf(q)) : {};
    if (!q || Object.values(exact).some(Boolean)) {
      const page = await db.Ride.search({ ...filters, ...exact, ...spanOf(filters) });
      return { ...page, searchedDays: null };
    }
    const searchedDays = daysToSearch(filters);
    const span = spanOf(searchedDays, LONGEST_REPORT_DAYS);
    return { ...(await db.Ride.search({ ...filters, ...span, q })), searchedDays };
  }

  async function read(actor, rideId) {
    const ride = await rideReader.read(actor, rideId);
    const [events, driver] = await Promise.all([
      db.RideEvent.readTimeline(rideId),
      db.User.findByPk(ride.driverId),
    ]);
    return { ride, events, driverPhone: driver?.phone ?? null };
  }

  return { list, read };
}
