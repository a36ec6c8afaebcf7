import { createSlice } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    online: true,
    socketUp: false,
    pushesFailing: false,
    // Kept across restarts. A null language follows the phone's.
    settings: { language: null, clockOffsetMs: 0 },
  },
  reducers: {
    onlineChanged(device, { payload }) {
      device.online = payload;
    },
    socketChanged(device, { payload }) {
      device.socketUp = payload;
    },
    pushRegistrationTried(device, { payload: { failed } }) {
      device.pushesFailing = failed;
    },
    settingsChanged(device, { payload }) {
      Object.assign(device.settings, payload);
    },
  },
  selectors: {
    selectOnline: (device) => device.online,
    selectSocketUp: (device) => device.socketUp,
    selectPushesFailing: (device) => device.pushesFailing,
    selectSettings: (device) => device.settings,
    selectChosenLanguage: (device) => device.settings.language,
  },
});

export const { onlineChanged, socketChanged, pushRegistrationTried, settingsChanged } =
  deviceSlice.actions;
export const {
  selectOnline,
  selectSocketUp,
  selectPushesFailing,
  selectSettings,
  selectChosenLanguage,
} = deviceSlice.selectors;
