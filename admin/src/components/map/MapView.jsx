import { CITY_CENTRE } from '@tyari/common/city.js';
import { toLngLat } from '@tyari/common/geo.js';
import classNames from 'classnames';
import { MapLibreMap, NavigationControl, setWorkerUrl } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import { Component, createContext, use, useEffect, useRef, useState } from 'react';
import { t } from './i18n.js';

setWorkerUrl(workerUrl);

const CITY_ZOOM = 11.5;
const CLOSEST_FIT_ZOOM = 15.5;
const PADDING = 48;
const CAMERA_MOVE_MS = 600;

const MapContext = createContext(null);

/** The loaded map, for a child of `MapView`. */
export const useMap = () => use(MapContext);

function draw(map, { id, data, layers, below }) {
  if (map.getSource(id)) {
    map.getSource(id).setData(data);
  } else {
    map.addSource(id, { type: 'geojson', data });
    layers.forEach((layer) => map.addLayer({ ...layer, source: id }, below));
  }
}

/** Draws one overlay of common/mapLayers.js for as long as the map lives. Only its data may change. */
export function Overlay({ overlay }) {
  const map = useMap();
  useEffect(() => draw(map, overlay), [map, overlay]);
  return null;
}

const fit = (map, { bounds, ...options }, duration) =>
  map.fitBounds(bounds, {
    padding: PADDING,
    maxZoom: CLOSEST_FIT_ZOOM,
    linear: true,
    duration,
    ...options,
  });

/** Follows a turned phone or a resized window, until the user moves the map. Returns its stop. */
function keepFitted(map, camera) {
  const resizes = map.on('resize', () => fit(map, camera, 0));
  const moves = map.on('movestart', ({ originalEvent }) => originalEvent && resizes.unsubscribe());
  return () => [resizes, moves].forEach((listener) => listener.unsubscribe());
}

function Canvas({ label, camera, sharesScrolling = false, children }) {
  const container = useRef(null);
  const isPlaced = useRef(false);
  const [map, setMap] = useState(null);

  useEffect(() => {
    const created = new MapLibreMap({
      container: container.current,
      style: '/map/style.json?scheme=light',
      center: toLngLat(CITY_CENTRE),
      zoom: CITY_ZOOM,
      dragRotate: false,
      // With cars always on the move, fading labels would keep the map drawing without a pause.
      fadeDuration: 0,
      scrollZoom: !sharesScrolling,
      attributionControl: { compact: false },
      locale: {
        'Map.Title': label,
        'Marker.Title': t('map.car'),
        'NavigationControl.ZoomIn': t('map.zoomIn'),
        'NavigationControl.ZoomOut': t('map.zoomOut'),
      },
    });
    created.touchZoomRotate.disableRotation();
    if (matchMedia('(pointer: fine)').matches) {
      created.addControl(new NavigationControl({ showCompass: false }));
    }
    created.once('style.load', () => setMap(created));
    return () => created.remove();
  }, [label, sharesScrolling]);

  useEffect(() => {
    if (!map || !camera) return undefined;
    fit(map, camera, isPlaced.current ? CAMERA_MOVE_MS : 0);
    isPlaced.current = true;
    return keepFitted(map, camera);
  }, [map, camera]);

  return (
    <>
      <div ref={container} className="size-full [&_a]:underline!" />
      {map && <MapContext value={map}>{children}</MapContext>}
    </>
  );
}

/**
 * Our base map, which moves whenever `camera` (`bounds`, and any options of `fitBounds`) is a new
 * object. In a browser with no WebGL it says so, and the page goes on working.
 */
export class MapView extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    const { className, ...canvas } = this.props;

    return (
      <div className={classNames('relative bg-surface-muted', className)}>
        <div className="absolute inset-0 grid place-items-center">
          {this.state.hasFailed ? (
            <p className="text-sm">{t('map.unavailable')}</p>
          ) : (
            <Canvas {...canvas} />
          )}
        </div>
      </div>
    );
  }
}
