import { toLngLat } from '@tyari/common/geo.js';
import { CAMERA_MOVE_MS, sidesOf } from '@tyari/mobile/src/platform/camera.js';
import { useEffect, useRef, useState } from 'react';

/** Loads the base style, and keeps the app's own sources and layers in it. */
export function useOverlays(map, mapStyle, overlays) {
  // A new style drops every source, so each load starts a fresh record of what is drawn.
  const [loaded, setLoaded] = useState(null);

  useEffect(() => {
    if (!map) return;
    const load = map.on('style.load', () => setLoaded({ mapStyle, drawn: new Map() }));
    map.setStyle(mapStyle, { diff: false });
    return load.unsubscribe;
  }, [map, mapStyle]);

  useEffect(() => {
    if (loaded?.mapStyle === mapStyle) draw(map, loaded.drawn, overlays ?? []);
  }, [map, loaded, mapStyle, overlays]);
}

const looksOf = (overlays) => JSON.stringify(overlays.map(({ id, layers }) => [id, layers]));

function draw(map, drawn, overlays) {
  if (looksOf([...drawn.values()]) !== looksOf(overlays)) {
    for (const { id, layers } of drawn.values()) {
      layers.forEach((layer) => map.removeLayer(layer.id));
      map.removeSource(id);
    }
    drawn.clear();
  }
  for (const overlay of overlays) {
    const { id, data, layers, below } = overlay;
    if (!drawn.has(id)) {
      map.addSource(id, { type: 'geojson', data });
      layers.forEach((layer) => map.addLayer({ ...layer, source: id }, below));
    } else if (drawn.get(id).data !== data) {
      map.getSource(id).setData(data);
    }
    drawn.set(id, overlay);
  }
}

export function useCamera(map, camera) {
  const applied = useRef(null);

  useEffect(() => {
    if (!map || !camera) return;
    // A screen under another has no size, so its camera waits until the screen is back.
    const resizing = map.on('resize', () => {
      if (applied.current === camera || !map.getContainer().clientHeight) return;
      const duration = applied.current ? CAMERA_MOVE_MS : 0;
      applied.current = camera;
      moveCamera(map, camera, duration);
    });
    map.resize();
    return resizing.unsubscribe;
  }, [map, camera]);
}

function moveCamera(map, camera, duration) {
  const padding = sidesOf(camera.padding);
  if (camera.bounds) {
    // fitBounds adds its padding to the map's own.
    const held = map.getPadding();
    const extra = Object.keys(held).map((side) => [side, padding[side] - held[side]]);
    map.fitBounds(camera.bounds, { padding: Object.fromEntries(extra), duration, linear: true });
  } else {
    const zoom = camera.zoom ?? map.getZoom();
    map.easeTo({ center: toLngLat(camera.centre), zoom, padding, duration });
  }
}
