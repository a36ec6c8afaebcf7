import { may } from '@tyari/common/access.js';
import { isDriven, isOpen } from '@tyari/common/rideStates.js';

// Every reply that holds a ride is built here, from a row of models/queries/rideReading.queries.js.
// A field reaches a rider, a driver or the holder of a link only if it is listed for them below.

export function maySeeRide(actor, { riderId, driverId }) {
  if (actor.role === 'rider') return actor.id === riderId;
  if (actor.role === 'driver') return actor.id === driverId;
  return true;
}

/** Whose fields a user gets: their role's or, for ops who do not dispatch, those of the books. */
export const audienceOf = (user) =>
  user.role === 'ops' && !may(user, 'dispatch') ? 'books' : user.role;

const nameOf = (place) => place && { label: place.label };

const driverOf = (row) => row.driverName && { fullName: row.driverName, photoUrl: row.photoUrl };

const ratingOf = (row) => row.stars && { stars: row.stars, feedback: row.feedback };

/** What a car charged after it had been replaced. It gets no receipt, so it is never `settled`. */
function replacedCarChargeOf({ at, charged, refunded, net }) {
  const stateIfGivenBack = Number(refunded) > 0 ? 'refunded' : 'reversed';
  const state = Number(net) > 0 ? 'taken' : stateIfGivenBack;
  return { state, at: new Date(at), charged, refunded, net };
}

/** What the terminal took from the card, and what became of it. */
function chargeOf(row) {
  if (isOpen(row.status)) return null;
  if (!row.paymentState) return row.corrected && replacedCarChargeOf(row.corrected);
  return {
    state: row.paymentState,
    at: row.paidAt,
    charged: row.corrected?.charged ?? row.fare,
    refunded: row.corrected?.refunded ?? '0.00',
    net: row.corrected?.net ?? row.fare,
  };
}

const creditNotesOf = ({ corrected }) =>
  corrected?.creditNotes?.map((note) => ({ ...note, issuedAt: new Date(note.issuedAt) })) ?? [];

// Constraints hold a payment's amount and a receipt's total to the fare.
const paymentOf = (row) =>
  row.paymentState && {
    amount: row.fare,
    method: row.paymentMethod,
    approvalRef: row.approvalRef,
    confirmedAt: row.paidAt,
    state: row.paymentState,
  };

const receiptOf = (row) =>
  row.receiptNumber && {
    rideId: row.id,
    number: row.receiptNumber,
    lines: row.receiptLines,
    total: row.fare,
    issuedAt: row.receiptIssuedAt,
    paidAt: row.paidAt,
  };

const messagesOf = (row) => row.messages.map((each) => ({ ...each, at: new Date(each.at) }));

const workPhoneOf = (row) => (isDriven(row.status) ? row.workPhone : null);

function carOf(row) {
  if (!isDriven(row.status) || !row.lastSeenAt || row.offRoad) return null;
  return {
    lat: row.lastLat,
    lng: row.lastLng,
    heading: row.lastHeading,
    recordedAt: row.lastSeenAt,
    etaSeconds: row.etaSeconds,
  };
}

/** Until it ends, a ride whose car was replaced with the rider aboard shows the trip that is left. */
const tripOf = (row) =>
  row.rescuePickup && isOpen(row.status)
    ? { pickup: row.rescuePickup, routeGeometry: row.rescueGeometry }
    : { pickup: row.pickup, routeGeometry: row.routeGeometry };

const SUMMARY_FIELDS_FOR = {
  rider: (row) => ({ rating: ratingOf(row), creditNotes: creditNotesOf(row) }),
  // A replaced car's charge is no part of this driver's card total.
  driver: (row) => ({ payment: paymentOf(row), charge: row.paymentState && chargeOf(row) }),
  ops: (row) => ({ ...SUMMARY_FIELDS_FOR.rider(row), payment: paymentOf(row) }),
  // The books get no position, and no typed text but a correction's reason, which is written for them.
  books: (row) => ({
    payment: paymentOf(row),
    creditNotes: creditNotesOf(row),
    pickup: nameOf(row.pickup),
    dropoff: nameOf(row.dropoff),
    cancelReason: row.cancelCode,
  }),
};

const DETAILS_FOR = {
  rider: (row) => ({
    car: carOf(row),
    approachGeometry: row.approachGeometry,
    workPhone: workPhoneOf(row),
    messages: messagesOf(row),
    awaitsFinishingCar: row.status === 'requested' && row.awaitedDriverId !== null,
    reassigned: row.reassigned,
    shared: row.shared,
  }),
  driver: (row) => ({
    rider: { firstName: row.riderName },
    approachGeometry: row.approachGeometry,
    cardDeclinedAt: row.cardDeclinedAt,
    chargeQuestion: row.chargeQuestion,
    isForGuest: row.isForGuest,
    workPhone: workPhoneOf(row),
    messages: messagesOf(row),
  }),
  ops: (row) => ({
    ...DETAILS_FOR.rider(row),
    ...DETAILS_FOR.driver(row),
    rider: { firstName: row.riderName, phone: row.riderPhone },
    rebookedRideId: row.rebookedRideId,
  }),
  books: (row) => ({
    rider: { firstName: row.riderName },
    cardDeclinedAt: row.cardDeclinedAt,
    pickup: nameOf(row.pickup),
    rescuePickup: nameOf(row.rescuePickup),
    routeGeometry: null,
    pickupNote: null,
  }),
};

/** A ride in a list. */
export const rideSummaryView = (row, audience) => ({
  id: row.id,
  quoteId: row.quoteId,
  riderId: row.riderId,
  driverId: row.driverId,
  status: row.status,
  version: row.version,
  fare: row.fare,
  currency: row.currency,
  distanceKm: row.distanceKm,
  pickup: row.pickup,
  dropoff: row.dropoff,
  pickupAt: row.pickupAt,
  createdAt: row.createdAt,
  assignedAt: row.assignedAt,
  arrivedAt: row.arrivedAt,
  startedAt: row.startedAt && (row.firstStartedAt ?? row.startedAt),
  endedAt: row.endedAt,
  cancelledBy: row.cancelledBy,
  cancelReason: row.cancelCode ?? row.cancelNote,
  driver: driverOf(row),
  vehicle: row.vehicle,
  charge: chargeOf(row),
  receipt: receiptOf(row),
  ...SUMMARY_FIELDS_FOR[audience](row),
});

export const rideView = (row, audience) => ({
  ...rideSummaryView(row, audience),
  ...tripOf(row),
  rescuePickup: row.rescuePickup,
  pickupNote: row.pickupNote,
  statusAt: row.statusAt,
  deadlineAt: row.deadlineAt,
  ...DETAILS_FOR[audience](row),
});

/** All that a driver still gets of a ride: the event that took it from them. */
export const lostRideView = ({ rideId, status, version }) => ({
  id: rideId,
  status,
  version,
  driverId: null,
});

/** And what their own terminal took for it. */
export const replacedCarChargeView = ({ rideId, approvalRef, charge }) => ({
  rideId,
  approvalRef,
  charge: replacedCarChargeOf(charge),
});

/** What anyone who holds a "Share trip" link sees: no ids, fare or phone numbers. */
export const sharedTripView = (row) => ({
  status: row.status,
  riderFirstName: row.riderName,
  ...tripOf(row),
  dropoff: row.dropoff,
  approachGeometry: row.approachGeometry,
  driver: driverOf(row),
  vehicle: row.vehicle,
  car: carOf(row),
});
