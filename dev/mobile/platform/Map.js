import { toLngLat } from '@tyari/common/geo.js';
import { CITY_CAMERA, ZOOM_RANGE } from '@tyari/mobile/src/platform/camera.js';
import { Map as MapLibre, Marker, setWorkerUrl } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { createPortal } from 'react-dom';
import { View } from 'react-native';
import { useCamera, useOverlays } from './mapEffects.js';

setWorkerUrl('/maplibre-gl-worker.mjs');

const MapContext = createContext(null);
const FILL = { position: 'absolute', inset: 0 };
const GESTURES = ['dragPan', 'scrollZoom', 'touchZoomRotate', 'doubleClickZoom', 'keyboard'];

const plainPoint = ({ lat, lng }) => ({ lat, lng });

/** MapLibre, with the props that mobile/src/platform/Map.js describes. */
export function Map({
  mapStyle,
  layers,
  camera,
  onViewChange,
  onPress,
  interactive = true,
  bottomInset = 0,
  style,
  children,
  ref,
}) {
  const container = useRef(null);
  const [map, setMap] = useState(null);

  const reportPress = useEffectEvent((event) => onPress?.(plainPoint(event.lngLat)));
  const reportView = useEffectEvent(({ target, type, originalEvent }) =>
    onViewChange?.({
      centre: plainPoint(target.getCenter()),
      zoom: target.getZoom(),
      byUser: Boolean(originalEvent),
      settled: type !== 'move',
    }),
  );

  useEffect(() => {
    const created = new MapLibre({
      container: container.current,
      center: toLngLat(CITY_CAMERA.centre),
      ...ZOOM_RANGE,
      zoom: CITY_CAMERA.zoom,
      dragRotate: false,
      touchPitch: false,
      attributionControl: { compact: false },
    });
    created.touchZoomRotate.disableRotation();
    created.keyboard.disableRotation();
    created.on('click', (event) => reportPress(event));
    for (const type of ['load', 'move', 'moveend']) created.on(type, (event) => reportView(event));
    // Tiles fail whenever the phone is offline, and the app has its own banner for that.
    created.on('error', ({ error }) => console.warn(error.message));
    setMap(created);
    return () => created.remove();
  }, []);

  useEffect(() => {
    for (const gesture of GESTURES) map?.[gesture][interactive ? 'enable' : 'disable']();
  }, [map, interactive]);

  useOverlays(map, mapStyle, layers);
  useCamera(map, camera);

  useImperativeHandle(
    ref,
    () =>
      map && {
        toPoint: async ({ x, y }) => plainPoint(map.unproject([x, y])),
      },
    [map],
  );

  return (
    <View style={style}>
      <div ref={container} style={{ ...FILL, '--bottom-inset': `${bottomInset}px` }} />
      {map && <MapContext value={map}>{children}</MapContext>}
    </View>
  );
}

export function MapMarker({ point, anchor = 'center', children }) {
  const map = use(MapContext);
  const [marker] = useState(() => {
    const element = document.createElement('div');
    // Otherwise MapLibre announces each one as a button named "Map marker".
    element.role = 'group';
    element.ariaLabel = '';
    element.style.pointerEvents = 'none';
    return new Marker({ element, anchor, subpixelPositioning: true }).setLngLat(toLngLat(point));
  });

  useEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [map, marker]);

  useEffect(() => {
    marker.setLngLat([point.lng, point.lat]);
  }, [marker, point.lat, point.lng]);

  return createPortal(children, marker.getElement());
}
