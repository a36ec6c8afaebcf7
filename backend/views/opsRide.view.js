import { may } from '@tyari/common/access.js';
import { isCancelCode } from '@tyari/common/rideStates.js';

// Ops who do not dispatch get only the fields listed here: no number, position or typed text.

const only = (row, fields) => Object.fromEntries(fields.map((field) => [field, row[field]]));

const LISTED_FOR_BOOKS = [
  'id',
  'status',
  'fare',
  'distanceKm',
  'createdAt',
  'pickupLabel',
  'pickupDetail',
  'dropoffLabel',
  'dropoffDetail',
  'riderName',
  'driverName',
  'plate',
];
const EVENT_FOR_BOOKS = ['version', 'step', 'at', 'actorRole', 'actorName', 'driverName'];

export const listedRideView = (row, user) =>
  may(user, 'dispatch') ? row : only(row, LISTED_FOR_BOOKS);

export const timelineEventView = (event, user) =>
  may(user, 'dispatch')
    ? event
    : { ...only(event, EVENT_FOR_BOOKS), reason: isCancelCode(event.reason) ? event.reason : null };
