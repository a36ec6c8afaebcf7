export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const SIGN_IN_CODE = {
  digits: 6,
  lifeMs: 5 * MINUTE,
  attempts: 5,
  resendAfterMs: MINUTE,
  sendsPerHour: 5,
};

/** Unused for this long, a rider's number may have a new holder. */
export const DORMANT_AFTER_MS = 180 * DAY;
/** Booking waits while a rider has cancelled this many rides that had a driver. */
export const CANCEL_LIMIT = { rides: 5, withinMs: 30 * MINUTE };

export const QUOTE_LIFE_MS = 5 * MINUTE;
export const SHORTEST_TRIP_METRES = 100;
export const FARTHEST_FROM_ROAD_METRES = 300;

export const DRIVER_SEARCH_MS = 3 * MINUTE;
/** The search for a rider whose car was replaced with them aboard. */
export const RESCUE_SEARCH_MS = 30 * MINUTE;
export const DRIVER_ANSWER_MS = MINUTE;
/** How long after its drop-off a car is expected to be free. */
export const PAYING_MS = MINUTE;
export const DRIVER_SILENT_AFTER_MS = 90 * SECOND;
export const NO_SHOW_AFTER_MS = 5 * MINUTE;
export const AT_PICKUP_WITHIN_METRES = 150;
export const AT_DESTINATION_WITHIN_METRES = 500;

export const FIX_EVERY_MS = { onRide: 5 * SECOND, idle: 30 * SECOND };
export const ETA_ROUTED_EVERY_MS = 30 * SECOND;
export const CAR_STALE_AFTER_MS = MINUTE;
export const TRACK_KEPT_DAYS = 21;
/** Of the fixes that a phone kept while it had no signal. */
export const MOST_FIXES_AT_ONCE = 100;

export const REQUEST_TIMEOUT_MS = 15 * SECOND;
export const PAGE_SIZE = 20;
export const MOST_SAVED_PLACES = 20;
export const MOST_STARS = 5;
export const MOST_STARS_OF_A_LOW_RATING = 2;
export const LOW_BATTERY_PERCENT = 20;
export const BATTERY_RESERVE_PERCENT = 10;
export const ERASED_WITHIN_DAYS = 30;
export const BACKUPS_KEPT_DAYS = 7;
/** A backup made just before an erasure must itself be gone within the promised time. */
export const RECORD_HELD_DAYS = ERASED_WITHIN_DAYS - BACKUPS_KEPT_DAYS - 1;
export const APPROVAL_REF_DIGITS = 4;

/** The most characters that each kind of text may hold. */
export const MAX_LENGTH = {
  firstName: 50,
  fullName: 100,
  phone: 40,
  placeLabel: 200,
  savedPlaceName: 40,
  search: 100,
  /** Room for a whole message with a map link in it. */
  placeSearch: 2000,
  pickupNote: 140,
  cancelReason: 200,
  feedback: 500,
};

/** What ops may enter. */
export const OPS_MAX_LENGTH = {
  vehicleModel: 60,
  plate: 16,
  colour: 30,
  areaName: 60,
  companyName: 100,
  companyAddress: 200,
  companyTaxNumber: 40,
  correctionReason: 200,
  note: 1000,
};
export const ETA_SCALE = { least: 0.5, most: 3 };
/** On a full battery. A car with none set is taken for a small one that runs its air conditioning. */
export const RANGE_KM = { least: 10, most: 1500, assumed: 200 };
export const LARGEST_UPLOAD_MB = 10;
export const MOST_AREA_CORNERS = 2000;
export const LONGEST_REPORT_DAYS = 62;
export const LONGEST_ABSENCE_DAYS = 366;
/** A corrected shift that is longer has a slip in its date. */
export const LONGEST_SHIFT_HOURS = 24;
