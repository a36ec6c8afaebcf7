import './mapboxNative.js';
import { Camera, MapView, MarkerView } from '@rnmapbox/maps';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { encodeRoute } from '@tyari/common/geo.js';
import { routeOverlay, serviceAreaOverlay, walksOverlay } from '@tyari/common/mapLayers.js';
import { PALETTE } from '@tyari/common/palette.js';
import { NativeModules } from 'react-native';
import { Map, MapMarker, setUpMapbox } from '../../src/platform/Map.js';

const pickup = { lat: 5.82, lng: -55.14 };
const dropoff = { lat: 5.81, lng: -55.2 };
const MAP_STYLE = { version: 8, sources: {}, layers: [] };
const propsOf = (type) => screen.UNSAFE_getByType(type.type ?? type).props;

/** The library's own JavaScript runs, down to the props that it hands to native code. */
function show(props) {
  render(<Map mapStyle={MAP_STYLE} {...props} />);
  const [frame] = screen.root.findAll(
    (node) => typeof node.type === 'string' && node.props.onLayout,
  );
  fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
}

test('telemetry is switched off', async () => {
  await setUpMapbox('pk.example');
  expect(NativeModules.RNMBXModule.setAccessToken).toHaveBeenCalledWith('pk.example');
  expect(NativeModules.RNMBXModule.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test("Mapbox takes every one of the app's layers, with all its properties", () => {
  const routeGeometry = encodeRoute([pickup, dropoff]);
  const overlays = [
    serviceAreaOverlay([], PALETTE.light),
    walksOverlay({ pickup, dropoff, routeGeometry }, PALETTE.light),
    routeOverlay(routeGeometry, PALETTE.light),
  ];
  show({ layers: overlays });

  const drawn = screen.root.findAll(
    ({ type, props }) => typeof type === 'string' && props.reactStyle,
  );
  expect(
    drawn.map(({ props }) => [props.sourceID, props.id, Object.keys(props.reactStyle).length]),
  ).toEqual(
    overlays.flatMap((source) =>
      source.layers.map(({ id, layout, paint }) => [
        source.id,
        id,
        Object.keys({ ...layout, ...paint }).length,
      ]),
    ),
  );
  expect(new Set(drawn.map(({ props }) => props.belowLayerID))).toEqual(
    new Set(['base-water-name']),
  );
});

test('the first camera is in place from the start', () => {
  show({ camera: { bounds: [-55.2, 5.81, -55.14, 5.82], padding: { bottom: 300 } } });
  expect(propsOf(Camera).defaultSettings).toMatchObject({
    bounds: { sw: [-55.2, 5.81], ne: [-55.14, 5.82] },
    padding: { paddingBottom: 300, paddingTop: 0 },
  });
});

test('a move is reported with latitude and longitude the right way round', () => {
  const onViewChange = jest.fn();
  show({ onViewChange });
  propsOf(MapView).onCameraChanged({
    properties: { center: [-55.14, 5.82], zoom: 15 },
    gestures: { isGestureActive: true },
  });
  expect(onViewChange).toHaveBeenCalledWith({
    centre: pickup,
    zoom: 15,
    byUser: true,
    settled: false,
  });
});

test('a marker is never hidden by another', () => {
  show({ children: <MapMarker point={pickup} /> });
  expect(propsOf(MarkerView)).toMatchObject({
    coordinate: [-55.14, 5.82],
    allowOverlap: true,
    allowOverlapWithPuck: true,
  });
});

test('the native map gets the style itself, so no marker waits for the network', () => {
  show();
  const [native] = screen.root.findAll(
    ({ type, props }) => typeof type === 'string' && props.styleURL,
  );
  expect(JSON.parse(native.props.styleURL)).toEqual(MAP_STYLE);
});

test("Android's double-tap zoom, which reports no gesture, is the user's; the app's move is not", () => {
  const onViewChange = jest.fn();
  const isByUser = (event) => {
    propsOf(MapView)[event]({
      properties: { center: [-55.14, 5.82], zoom: 16 },
      gestures: { isGestureActive: false },
    });
    return onViewChange.mock.lastCall[0].byUser;
  };
  show({ onViewChange });
  expect(isByUser('onCameraChanged')).toBe(false);

  fireEvent(screen.root, 'touchStart');
  expect(isByUser('onMapIdle')).toBe(false);
  expect(isByUser('onCameraChanged')).toBe(true);

  screen.rerender(
    <Map mapStyle={MAP_STYLE} camera={{ centre: pickup }} onViewChange={onViewChange} />,
  );
  expect(isByUser('onCameraChanged')).toBe(false);
});
