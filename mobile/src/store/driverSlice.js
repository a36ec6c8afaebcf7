import { createSlice } from '@reduxjs/toolkit';

/** What driver mode knows that the server does not. */
export const driverSlice = createSlice({
  name: 'driver',
  initialState: { outbox: [] },
  reducers: {
    outboxChanged(state, { payload }) {
      state.outbox = payload;
    },
  },
});
