import { PALETTE } from '@tyari/common/palette.js';
import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { TerraDraw, TerraDrawPolygonMode, TerraDrawSelectMode } from 'terra-draw';
import { TerraDrawMapLibreGLAdapter } from 'terra-draw-maplibre-gl-adapter';
import { useMap } from '../map/MapView.jsx';
import { partsOf } from './outlineParts.js';

const { primary, surface } = PALETTE.light;
// How near, in pixels, a click has to be to count as a click on a corner.
const POINTER_DISTANCE = 14;

const createDraw = (map) =>
  new TerraDraw({
    adapter: new TerraDrawMapLibreGLAdapter({ map }),
    modes: [
      new TerraDrawPolygonMode({
        pointerDistance: POINTER_DISTANCE,
        styles: {
          fillColor: primary,
          outlineColor: primary,
          outlineWidth: 3,
          closingPointColor: primary,
        },
      }),
      new TerraDrawSelectMode({
        pointerDistance: POINTER_DISTANCE,
        allowManualDeselection: false,
        keyEvents: null,
        flags: {
          polygon: {
            feature: {
              coordinates: { draggable: true, deletable: true, midpoints: { draggable: true } },
            },
          },
        },
        styles: {
          selectedPolygonColor: primary,
          selectedPolygonOutlineColor: primary,
          selectedPolygonOutlineWidth: 3,
          selectionPointColor: surface,
          selectionPointOutlineColor: primary,
          midPointColor: primary,
        },
      }),
    ],
  });

const isSameShape = (one, other) => JSON.stringify(partsOf(one)) === JSON.stringify(partsOf(other));

// Terra Draw knows no holes, so they ride along unedited in each part's properties.
const toFeature = ([shell, ...holes]) => ({
  type: 'Feature',
  geometry: { type: 'Polygon', coordinates: [shell] },
  properties: { mode: 'polygon', holes },
});

function outlineOf(draw) {
  if (draw.getMode() !== 'select') return null;
  const parts = draw
    .getSnapshot()
    .filter(({ geometry }) => geometry.type === 'Polygon')
    .map(({ geometry, properties: { holes = [] } }) => [...geometry.coordinates, ...holes]);
  return { type: 'MultiPolygon', coordinates: parts };
}

/**
 * Lets `polygon` be reshaped, or with none, lets one be drawn. `ref.current.outline()` gives the
 * result, or null while there is no closed shape. An untouched `polygon` comes back as the same object.
 */
export function OutlineEditor({ polygon, ref }) {
  const map = useMap();
  const drawRef = useRef(null);
  useImperativeHandle(ref, () => ({
    outline() {
      const drawn = outlineOf(drawRef.current);
      return drawn && polygon && isSameShape(drawn, polygon) ? polygon : drawn;
    },
  }));

  // A layout effect, so that it lets go of the map before the map itself is removed.
  useLayoutEffect(() => {
    const draw = createDraw(map);
    drawRef.current = draw;
    draw.start();
    draw.on('finish', (id, { action }) => action === 'draw' && draw.selectFeature(id));
    if (polygon) draw.selectFeature(draw.addFeatures(partsOf(polygon).map(toFeature))[0].id);
    else draw.setMode('polygon');
    return () => draw.stop();
  }, [map, polygon]);

  return null;
}
