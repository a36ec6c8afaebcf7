import AsyncStorage from '@react-native-async-storage/async-storage';
import { selectSettings, settingsChanged } from '../store/deviceSlice.js';
import { watchStore } from '../store/watchStore.js';

const STORAGE_KEY = 'tyari.settings';

/** Loads the phone's own settings into the store, and saves every later change. */
export async function persistDeviceSettings({ store, crashReporter }) {
  try {
    store.dispatch(settingsChanged(JSON.parse(await AsyncStorage.getItem(STORAGE_KEY))));
  } catch (error) {
    crashReporter.report(error);
  }
  watchStore(store, selectSettings, (settings) =>
    AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(settings)).catch(crashReporter.report),
  );
}
