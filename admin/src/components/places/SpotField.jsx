import { coordinatesIn, formatCoordinates } from '@tyari/common/coordinates.js';
import { boundsAround } from '@tyari/common/mapLayers.js';
import { PALETTE } from '@tyari/common/palette.js';
import { useRef, useState } from 'react';
import { t } from '../../services/i18n.js';
import { Control } from '../common/Control.jsx';
import { MapClicks } from '../map/MapClicks.jsx';
import { MapView, Overlay } from '../map/MapView.jsx';
import { dotsOverlay } from '../map/overlays.js';

const STREET_ZOOM = 17;

const viewOf = (spot) => ({
  spot,
  camera: spot && { bounds: boundsAround([spot]), padding: 0, maxZoom: STREET_ZOOM },
});

const dotAt = (point) =>
  dotsOverlay('spot', point ? [{ point, label: '', colour: PALETTE.light.primary }] : []);

/** A form's field for coordinates, with a map that shows them and that a click sets them on. */
export function SpotField({ start, className, onChange, ...input }) {
  const box = useRef(null);
  const [{ spot, camera }, setView] = useState(viewOf(start));

  function type(event) {
    setView(viewOf(coordinatesIn(event.target.value)[0]));
    onChange(event);
  }

  function pick(point) {
    const target = box.current.querySelector('input');
    target.value = formatCoordinates(point);
    setView({ spot: point, camera });
    onChange({ target });
  }

  return (
    <div ref={box} className={className}>
      <Control {...input} onChange={type} />
      <MapView
        label={t('places.map')}
        camera={camera}
        className="mt-2 h-64 overflow-hidden rounded-lg border"
      >
        <Overlay overlay={dotAt(spot)} />
        <MapClicks onClick={pick} />
      </MapView>
    </div>
  );
}
