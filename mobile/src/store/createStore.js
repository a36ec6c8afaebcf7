import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { deviceSlice } from './deviceSlice.js';
import { driverSlice } from './driverSlice.js';
import { pickupSlice } from './pickupSlice.js';
import { sessionSlice } from './sessionSlice.js';

export const createStore = () =>
  configureStore({ reducer: combineSlices(sessionSlice, deviceSlice, pickupSlice, driverSlice) });
