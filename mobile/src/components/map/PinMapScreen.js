import { CITY_CENTRE } from '@tyari/common/city.js';
import { useMemo, useRef, useState } from 'react';
import { useServiceInfo } from '../../hooks/useServiceInfo.js';
import { DraggablePin } from './DraggablePin.js';
import { MapLayout } from './MapLayout.js';
import { useGestureEnd } from './useGestureEnd.js';

const CITY_VIEW = { centre: CITY_CENTRE, zoom: 10.3 };
const STREET_ZOOM = 15.2;

/**
 * A MapLayout for choosing a spot. The pin stands in the middle, on `point`. The user moves the map
 * under it, or drags the pin and the map follows. Zooming leaves the spot as it is. With no `point`
 * it shows the city.
 */
export function PinMapScreen({ point, end, onMove, movesOnTap, ...layout }) {
  const { areas } = useServiceInfo();
  const map = useRef(null);
  const [moved, setMoved] = useState(null);

  const { lat, lng } = point ?? {};
  const movedHere = moved && moved.lat === lat && moved.lng === lng ? moved : null;
  const view = useMemo(() => {
    if (lat === undefined) return CITY_VIEW;
    return {
      centre: { lat, lng },
      zoom: movedHere ? undefined : STREET_ZOOM,
      reached: movedHere?.by === 'map',
    };
  }, [lat, lng, movedHere]);

  const move = (by) => (spot) => {
    setMoved({ ...spot, by });
    onMove(spot);
  };
  const followGesture = useGestureEnd(view, {
    onPanned: move('map'),
    // A map zooms around the fingers, so the spot is brought back under the pin.
    onZoomed: () => setMoved({ lat, lng, by: 'zoom' }),
  });
  const dropAt = (pixel) => map.current.toPoint(pixel).then(move('pin'));

  return (
    <MapLayout
      ref={map}
      areas={areas}
      view={view}
      overlay={(frame) => point && <DraggablePin end={end} frame={frame} onDrop={dropAt} />}
      onViewChange={point ? followGesture : undefined}
      onPress={movesOnTap ? move('pin') : undefined}
      {...layout}
    />
  );
}
