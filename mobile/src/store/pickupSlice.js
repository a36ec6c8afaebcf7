import { createSlice } from '@reduxjs/toolkit';
import { metresBetween } from '@tyari/common/geo.js';
import { sessionEnded } from './sessionSlice.js';

// A phone's position wanders, and each move of the pin costs two requests.
const PIN_FOLLOWS_AFTER_METRES = 20;

const initialState = { locationProblem: null, position: null, nearPosition: null, chosen: null };

/** The pickup is where the phone is, until the rider chooses another spot. */
export const pickupSlice = createSlice({
  name: 'pickup',
  initialState,
  reducers: {
    riderPositionFound(pickup, { payload: position }) {
      pickup.locationProblem = null;
      pickup.position = position;
      if (
        !pickup.nearPosition ||
        metresBetween(pickup.nearPosition, position) > PIN_FOLLOWS_AFTER_METRES
      ) {
        pickup.nearPosition = position;
      }
    },
    /** The payload is `denied`, `approximate` or `unavailable`. */
    riderPositionLost: ({ chosen }, { payload }) => ({
      ...initialState,
      chosen,
      locationProblem: payload,
    }),
    pickupChosen(pickup, { payload: place }) {
      pickup.chosen = place;
    },
    pickupForgotten: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectPickup: (pickup) => pickup.chosen ?? pickup.nearPosition,
    selectRiderPosition: (pickup) => pickup.position,
    selectLocationProblem: (pickup) => pickup.locationProblem,
  },
});

export const { riderPositionFound, riderPositionLost, pickupChosen, pickupForgotten } =
  pickupSlice.actions;
export const { selectPickup, selectRiderPosition, selectLocationProblem } = pickupSlice.selectors;
