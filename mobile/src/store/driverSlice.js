import { createSlice } from '@reduxjs/toolkit';
import { newerRide } from '@tyari/common/rideStates.js';

const FINISHED_IDS_KEPT = 10;

const EMPTY_LOGBOOK = {
  // The server's copy of each ride that the driver is not done with, oldest first.
  rides: [],
  // Taps that the server has yet to accept: `{ id, rideId, call, body, tappedAt, refusal? }`.
  outbox: [],
  // The last trip started here. If it was cancelled first, the server never learns that it began.
  startedRideId: null,
  // So that a late reply can't bring a ride back.
  finishedIds: [],
};

const initialState = { logbook: null, storageFailed: false, position: null, locationSilent: false };

/**
 * The driver's rides live here and not in the query cache, because they must be saved in the same
 * write as the outbox. Otherwise a restart could ask for a payment that has just been sent.
 */
export const driverSlice = createSlice({
  name: 'driver',
  initialState,
  reducers: {
    driverLeft: () => initialState,

    logbookOpened(driver, { payload: saved }) {
      driver.logbook = { ...EMPTY_LOGBOOK, ...saved };
    },

    rideHeard({ logbook }, { payload: ride }) {
      const index = logbook.rides.findIndex(({ id }) => id === ride.id);
      if (index >= 0) logbook.rides[index] = newerRide(logbook.rides[index], ride);
      else if (!logbook.finishedIds.includes(ride.id)) logbook.rides.push(ride);
    },

    rideFinished({ logbook }, { payload: rideId }) {
      if (logbook.finishedIds.includes(rideId)) return;
      logbook.rides = logbook.rides.filter(({ id }) => id !== rideId);
      logbook.finishedIds = [rideId, ...logbook.finishedIds].slice(0, FINISHED_IDS_KEPT);
    },

    entryAdded({ logbook }, { payload: entry }) {
      if (entry.body.status === 'in_progress') logbook.startedRideId = entry.rideId;
      logbook.outbox.push(entry);
    },

    entryRemoved({ logbook }, { payload: entryId }) {
      logbook.outbox = logbook.outbox.filter(({ id }) => id !== entryId);
    },

    entryRefused({ logbook }, { payload: { entryId, code } }) {
      const entry = logbook.outbox.find(({ id }) => id === entryId);
      if (entry) entry.refusal = code;
    },

    storageTried(driver, { payload: { failed } }) {
      driver.storageFailed = failed;
    },

    positionHeard(driver, { payload: { lat, lng, heading } }) {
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
    selectLogbook: (driver) => driver.logbook,
    selectLogbookOpen: (driver) => driver.logbook !== null,
    selectRides: (driver) => (driver.logbook ?? EMPTY_LOGBOOK).rides,
    selectOutbox: (driver) => (driver.logbook ?? EMPTY_LOGBOOK).outbox,
    selectStorageFailed: (driver) => driver.storageFailed,
    selectPosition: (driver) => driver.position,
    selectLocationSilent: (driver) => driver.locationSilent,
  },
});

export const {
  driverLeft,
  logbookOpened,
  rideHeard,
  rideFinished,
  entryAdded,
  entryRemoved,
  entryRefused,
  storageTried,
  positionHeard,
  positionLost,
} = driverSlice.actions;

export const {
  selectLogbook,
  selectLogbookOpen,
  selectRides,
  selectOutbox,
  selectStorageFailed,
  selectPosition,
  selectLocationSilent,
} = driverSlice.selectors;
