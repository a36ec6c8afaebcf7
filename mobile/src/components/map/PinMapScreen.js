import { CITY_CENTRE } from '@tyari/common/city.js';
import { useMemo, useRef, useState } from 'react';
import { useServiceInfo } from '../../hooks/useServiceInfo.js';
import { DraggablePin } from './DraggablePin.js';
import { MapLayout } from './MapLayout.js';

const CITY_VIEW = { centre: CITY_CENTRE, zoom: 10.5 };
const STREET_ZOOM = 15.2;

/**
 * A MapLayout for choosing a spot. The pin stands in the middle, on `point`. The user moves the map
 * under it, or drags the pin and the map follows. With no `point` it shows the city.
 */
export function PinMapScreen({ point, end, onMove, movesOnTap, ...layout }) {
  const { areas } = useServiceInfo();
  const map = useRef(null);
  const panned = useRef(false);
  const [dropped, setDropped] = useState(null);

  const { lat, lng } = point ?? {};
  const keepsZoom = dropped?.lat === lat && dropped?.lng === lng;
  const view = useMemo(
    () =>
      lat === undefined
        ? CITY_VIEW
        : { centre: { lat, lng }, zoom: keepsZoom ? undefined : STREET_ZOOM },
    [lat, lng, keepsZoom],
  );

  function moveTo(spot) {
    setDropped(spot);
    onMove(spot);
  }

  function followPan({ centre, byUser, settled }) {
    panned.current ||= byUser;
    if (!settled || !panned.current) return;
    panned.current = false;
    if (point) moveTo(centre);
  }

  const dropAt = async (pixel) => moveTo(await map.current.toPoint(pixel));

  return (
    <MapLayout
      ref={map}
      areas={areas}
      view={view}
      overlay={(frame) => point && <DraggablePin end={end} frame={frame} onDrop={dropAt} />}
      onViewChange={followPan}
      onPress={movesOnTap ? moveTo : undefined}
      {...layout}
    />
  );
}
