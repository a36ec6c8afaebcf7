import { createSlice } from '@reduxjs/toolkit';
import { newerRide } from '@tyari/common/rideStates.js';

const FINISHED_IDS_KEPT = 10;
// Over two hours of driving. A longer backlog is thinned, since it is saved again with every fix.
const MOST_FIXES_KEPT = 1500;

export const isAlarm = ({ call }) => call === 'alarm';

const NOTHING_STORED = {
  // The server's copy of each ride that the driver is not done with, oldest first.
  rides: [],
  // Taps that the server has yet to accept: `{ id, rideId, call, body, tappedAt, refusal? }`.
  outbox: [],
  // The parts of rides' tracks that are yet to be sent: `{ rideId, lat, lng, accuracy, at }`.
  keptFixes: [],
  // The last trip started here. If it was cancelled first, the server never learns that it began.
  startedRideId: null,
  // So that a late reply can't bring a ride back.
  finishedIds: [],
  // The last known version of each of those. Ops can offer a declined or missed ride again.
  finishedVersions: {},
  // Rides whose payment the server refused, and that the driver passed on to dispatch by phone.
  handedOverIds: [],
  // `{ startedAt, tappedAt }` of a shift that was ended with no connection, until the server is told.
  endingShift: null,
};

const initialState = {
  stored: null,
  storageFailed: false,
  position: null,
  locationSilent: false,
  alarmSentAt: null,
};

/**
 * The driver's rides live here and not in the query cache, because they must be saved in the same
 * write as the outbox. Otherwise a restart could ask for a payment that has just been sent.
 */
export const driverSlice = createSlice({
  name: 'driver',
  initialState,
  reducers: {
    driverSignedOut: () => initialState,

    storageLoaded(driver, { payload: saved }) {
      driver.stored = { ...NOTHING_STORED, ...saved };
    },

    rideReceived({ stored }, { payload: ride }) {
      const index = stored.rides.findIndex(({ id }) => id === ride.id);
      if (ride.status === 'assigned' && ride.version > stored.finishedVersions[ride.id]) {
        stored.finishedIds = stored.finishedIds.filter((id) => id !== ride.id);
      }
      if (index >= 0) stored.rides[index] = newerRide(stored.rides[index], ride);
      else if (!stored.finishedIds.includes(ride.id)) stored.rides.push(ride);
    },

    rideFinished({ stored }, { payload: { rideId, version } }) {
      stored.finishedVersions[rideId] = Math.max(version, stored.finishedVersions[rideId] ?? 0);
      if (stored.finishedIds.includes(rideId)) return;
      stored.rides = stored.rides.filter(({ id }) => id !== rideId);
      stored.handedOverIds = stored.handedOverIds.filter((id) => id !== rideId);
      stored.finishedIds.unshift(rideId);
      for (const id of stored.finishedIds.splice(FINISHED_IDS_KEPT))
        delete stored.finishedVersions[id];
    },

    // Not finished: an acceptance whose reply was lost has to be able to bring the ride back.
    offerClosed({ stored }, { payload: rideId }) {
      stored.rides = stored.rides.filter(({ id }) => id !== rideId);
    },

    entryAdded({ stored }, { payload: entry }) {
      if (entry.body.status === 'in_progress') stored.startedRideId = entry.rideId;
      // An alarm must not wait behind a tap that keeps failing.
      if (isAlarm(entry)) stored.outbox.unshift(entry);
      else stored.outbox.push(entry);
    },

    alarmSent(driver, { payload: sentAt }) {
      driver.alarmSentAt = sentAt;
    },

    entryRemoved({ stored }, { payload: entryId }) {
      stored.outbox = stored.outbox.filter(({ id }) => id !== entryId);
    },

    entryRefused({ stored }, { payload: { entryId, code } }) {
      const entry = stored.outbox.find(({ id }) => id === entryId);
      if (entry) entry.refusal = code;
    },

    fixKept({ stored }, { payload: fix }) {
      if (stored.keptFixes.length >= MOST_FIXES_KEPT) {
        stored.keptFixes = stored.keptFixes.filter((_, index) => index % 2 === 0);
      }
      stored.keptFixes.push(fix);
    },

    fixesSent({ stored }, { payload: fixes }) {
      const sent = new Set(fixes.map(({ at }) => at));
      stored.keptFixes = stored.keptFixes.filter(({ at }) => !sent.has(at));
    },

    paymentHandedOver({ stored }, { payload: entry }) {
      stored.outbox = stored.outbox.filter(({ id }) => id !== entry.id);
      stored.handedOverIds.push(entry.rideId);
    },

    shiftEndQueued({ stored }, { payload: { startedAt, tappedAt } }) {
      stored.endingShift = { startedAt, tappedAt };
    },

    shiftEndCleared({ stored }) {
      stored.endingShift = null;
    },

    storageAccessed(driver, { payload: { failed } }) {
      driver.storageFailed = failed;
    },

    positionReceived(driver, { payload: { lat, lng, heading } }) {
      // Assigned by field, so that a parked car changes nothing and renders nothing.
      driver.position = Object.assign(driver.position ?? {}, { lat, lng, heading });
      driver.locationSilent = false;
    },

    positionLost(driver, { payload: { unexpectedly } }) {
      driver.position = null;
      driver.locationSilent = unexpectedly;
    },
  },
  selectors: {
    selectStored: (driver) => driver.stored,
    selectStorageLoaded: (driver) => driver.stored !== null,
    selectRides: (driver) => (driver.stored ?? NOTHING_STORED).rides,
    selectOutbox: (driver) => (driver.stored ?? NOTHING_STORED).outbox,
    selectKeptFixes: (driver) => (driver.stored ?? NOTHING_STORED).keptFixes,
    selectEndingShift: (driver) => (driver.stored ?? NOTHING_STORED).endingShift,
    selectAlarmWaiting: (driver) => (driver.stored ?? NOTHING_STORED).outbox.some(isAlarm),
    selectAlarmSentAt: (driver) => driver.alarmSentAt,
    selectStorageFailed: (driver) => driver.storageFailed,
    selectPosition: (driver) => driver.position,
    selectLocationSilent: (driver) => driver.locationSilent,
  },
});

export const {
  driverSignedOut,
  storageLoaded,
  rideReceived,
  rideFinished,
  offerClosed,
  entryAdded,
  alarmSent,
  entryRemoved,
  entryRefused,
  fixKept,
  fixesSent,
  paymentHandedOver,
  shiftEndQueued,
  shiftEndCleared,
  storageAccessed,
  positionReceived,
  positionLost,
} = driverSlice.actions;

export const {
  selectStored,
  selectStorageLoaded,
  selectRides,
  selectOutbox,
  selectKeptFixes,
  selectEndingShift,
  selectAlarmWaiting,
  selectAlarmSentAt,
  selectStorageFailed,
  selectPosition,
  selectLocationSilent,
} = driverSlice.selectors;
