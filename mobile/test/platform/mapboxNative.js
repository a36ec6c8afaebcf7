import '@rnmapbox/maps/setup-jest';
import { NativeModules } from 'react-native';

// Both native modules have this event, but the library's mock lacks it.
NativeModules.RNMBXModule.EventTypes.CameraChanged = 'camerachanged';
