import { CITY_CENTRE } from '@tyari/common/city.js';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useServiceInfo } from '../../hooks/useServiceInfo.js';
import { DraggablePin } from './DraggablePin.js';
import { MapLayout } from './MapLayout.js';

const CITY_VIEW = { centre: CITY_CENTRE, zoom: 10.3 };
const STREET_ZOOM = 15.2;
const AT_REST_AFTER_MS = 200;

/**
 * A MapLayout for choosing a spot. The pin stands in the middle, on `point`. The user moves the map
 * under it, or drags the pin and the map follows. With no `point` it shows the city.
 */
export function PinMapScreen({ point, end, onMove, movesOnTap, ...layout }) {
  const { areas } = useServiceInfo();
  const map = useRef(null);
  const [moved, setMoved] = useState(null);

  const { lat, lng } = point ?? {};
  const movedBy = moved && moved.lat === lat && moved.lng === lng ? moved.by : null;
  const view = useMemo(() => {
    if (lat === undefined) return CITY_VIEW;
    return {
      centre: { lat, lng },
      zoom: movedBy ? undefined : STREET_ZOOM,
      reached: movedBy === 'map',
    };
  }, [lat, lng, movedBy]);

  const move = (by) => (spot) => {
    setMoved({ ...spot, by });
    onMove(spot);
  };
  const followPan = usePanEnd(view, move('map'));
  const dropAt = (pixel) => map.current.toPoint(pixel).then(move('pin'));

  return (
    <MapLayout
      ref={map}
      areas={areas}
      view={view}
      overlay={(frame) => point && <DraggablePin end={end} frame={frame} onDrop={dropAt} />}
      onViewChange={point ? followPan : undefined}
      onPress={movesOnTap ? move('pin') : undefined}
      {...layout}
    />
  );
}

/**
 * Calls `onEnd` with the map's centre once the user's move has come to rest. A phone's map says so
 * only after its tiles have loaded, and on a weak signal the rider would have booked by then.
 */
function usePanEnd(view, onEnd) {
  const panning = useRef(false);
  const timer = useRef(null);

  useEffect(() => {
    if (view.reached) return;
    panning.current = false;
    clearTimeout(timer.current);
  }, [view]);

  return ({ centre, byUser, settled }) => {
    if (!byUser && !panning.current) return;
    panning.current = !settled;
    clearTimeout(timer.current);
    timer.current = setTimeout(() => onEnd(centre), settled ? 0 : AT_REST_AFTER_MS);
  };
}
