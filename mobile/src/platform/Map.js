import {
  Camera,
  CircleLayer,
  FillLayer,
  LineLayer,
  MapView,
  MarkerView,
  ShapeSource,
  SymbolLayer,
  setAccessToken,
  setTelemetryEnabled,
} from '@rnmapbox/maps';
import { fromLngLat, toLngLat } from '@tyari/common/geo.js';
import { useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CAMERA_MOVE_MS, CITY_CAMERA, ZOOM_RANGE, sidesOf } from './camera.js';

const LAYER_TYPES = { circle: CircleLayer, fill: FillLayer, line: LineLayer, symbol: SymbolLayer };
const ANCHORS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };
const CREDIT_MARGIN = 8;

export async function setUpMapbox(accessToken) {
  // On Android, switching telemetry off opens a map, which needs the token first.
  await setAccessToken(accessToken);
  setTelemetryEnabled(false);
}

/**
 * The phone's map. It draws what it is given and decides nothing.
 *
 * - `mapStyle`: the base map's style, as an object.
 * - `layers`: overlays, as common/mapLayers.js describes them.
 * - `camera`: `{ centre, zoom }` or `{ bounds: [west, south, east, north] }`, with `padding` as a
 *   number or by side. It is applied whenever the object changes, the first time with no animation.
 * - `onViewChange({ centre, zoom, byUser, settled })`: every frame of a move, and once at rest.
 *   `centre` is the middle of what the padding leaves.
 * - `onPress(point)`.
 * - `bottomInset`: how much of the map a card covers. The map's credits stay above it.
 * - `ref`: async `toPoint({ x, y })`, measured from the map's top left.
 * - `children`: `MapMarker`s.
 */
export function Map({
  mapStyle,
  layers = [],
  camera,
  onViewChange,
  onPress,
  interactive = true,
  bottomInset = 0,
  style,
  children,
  ref,
}) {
  const view = useRef(null);
  const bottom = bottomInset + CREDIT_MARGIN;
  const styleJSON = useMemo(() => JSON.stringify(mapStyle), [mapStyle]);

  // Android reports no gesture for a double-tap or two-finger zoom. So after a touch, every move
  // is the user's until the app next moves the camera.
  const touched = useRef(false);
  useEffect(() => {
    touched.current = false;
  }, [camera]);

  useImperativeHandle(
    ref,
    () => ({
      toPoint: async ({ x, y }) => fromLngLat(await view.current.getCoordinateFromView([x, y])),
    }),
    [],
  );

  const reportView = ({ properties, gestures }, settled) =>
    onViewChange?.({
      centre: fromLngLat(properties.center),
      zoom: properties.zoom,
      byUser: gestures.isGestureActive || (touched.current && !settled),
      settled,
    });

  return (
    <View style={style} onTouchStart={() => (touched.current = true)}>
      <MapView
        ref={view}
        style={StyleSheet.absoluteFill}
        styleJSON={styleJSON}
        // A still map scrolls inside a card, and Android can't clip a surface to its corners.
        surfaceView={interactive}
        scrollEnabled={interactive}
        zoomEnabled={interactive}
        pitchEnabled={false}
        rotateEnabled={false}
        scaleBarEnabled={false}
        logoPosition={{ bottom, left: CREDIT_MARGIN }}
        attributionPosition={{ bottom, right: CREDIT_MARGIN }}
        onCameraChanged={(state) => reportView(state, false)}
        onMapIdle={(state) => reportView(state, true)}
        onPress={({ geometry }) => onPress?.(fromLngLat(geometry.coordinates))}
      >
        <MapCamera camera={camera} />
        {layers.map(drawSource)}
        {children}
      </MapView>
    </View>
  );
}

/** A view pinned to a spot by its `center` or its `bottom`. It takes no touches and never hides. */
export function MapMarker({ point, anchor = 'center', children }) {
  return (
    <MarkerView
      coordinate={toLngLat(point)}
      anchor={ANCHORS[anchor]}
      allowOverlap
      allowOverlapWithPuck
      pointerEvents="none"
    >
      <View collapsable={false}>{children}</View>
    </MarkerView>
  );
}

// Camera's own props would ignore a return to the same view after the user has panned away.
function MapCamera({ camera }) {
  const control = useRef(null);
  const applied = useRef(camera);
  const [firstStop] = useState(() => toStop(camera ?? CITY_CAMERA, 0));

  useEffect(() => {
    if (!camera || camera === applied.current) return;
    control.current.setCamera(toStop(camera, applied.current ? CAMERA_MOVE_MS : 0));
    applied.current = camera;
  }, [camera]);

  return (
    <Camera
      ref={control}
      defaultSettings={firstStop}
      minZoomLevel={ZOOM_RANGE.minZoom}
      maxZoomLevel={ZOOM_RANGE.maxZoom}
    />
  );
}

function toStop({ centre, zoom, bounds, padding }, animationDuration) {
  const { top, right, bottom, left } = sidesOf(padding);
  return {
    ...(bounds
      ? { bounds: { sw: bounds.slice(0, 2), ne: bounds.slice(2) } }
      : { centerCoordinate: toLngLat(centre), zoomLevel: zoom }),
    padding: { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
    animationMode: animationDuration ? 'easeTo' : 'none',
    animationDuration,
  };
}

const drawSource = ({ id, data, layers, below }) => (
  <ShapeSource key={id} id={id} shape={data}>
    {layers.map((layer) => drawLayer(layer, below))}
  </ShapeSource>
);

function drawLayer({ id, type, filter, minzoom, maxzoom, layout, paint }, below) {
  const Layer = LAYER_TYPES[type];
  const properties = Object.entries({ ...layout, ...paint }).map(([name, value]) => [
    name.replace(/-(\w)/g, (_, letter) => letter.toUpperCase()),
    value,
  ]);
  return (
    <Layer
      key={id}
      id={id}
      belowLayerID={below}
      filter={filter}
      minZoomLevel={minzoom}
      maxZoomLevel={maxzoom}
      style={Object.fromEntries(properties)}
    />
  );
}
