import {
  boundsAround,
  boundsOfAreas,
  pointsOfTrip,
  routeOverlay,
  serviceAreaOverlay,
} from '@tyari/common/mapLayers.js';
import { PALETTE } from '@tyari/common/palette.js';
import { useMemo } from 'react';
import { useServerData } from '../../hooks/useServerData.js';
import { toastFailure } from '../../services/changes.js';
import { http } from '../../services/http.js';
import { t } from '../../services/i18n.js';
import { MapClicks } from '../map/MapClicks.jsx';
import { MapView, Overlay } from '../map/MapView.jsx';
import { EndDots } from '../map/TripMap.jsx';

const colours = PALETTE.light;

export function BookingMap({ pickup, dropoff, routeGeometry, hint, onPick }) {
  const areas = useServerData('/service').data?.areas;
  const area = useMemo(() => serviceAreaOverlay(areas ?? [], colours), [areas]);
  const route = useMemo(() => routeOverlay(routeGeometry, colours), [routeGeometry]);
  // Between the first place and the route, the view stays where the user put it.
  const camera = useMemo(() => {
    if (routeGeometry)
      return { bounds: boundsAround(pointsOfTrip({ pickup, dropoff, routeGeometry })) };
    return !pickup && !dropoff && areas?.length > 0 && { bounds: boundsOfAreas(areas), padding: 8 };
  }, [areas, pickup, dropoff, routeGeometry]);

  const pick = (point) =>
    http.get('/places/reverse', { params: point }).then(({ place }) => onPick(place), toastFailure);

  return (
    <div className="relative overflow-hidden rounded-lg border">
      <MapView label={t('booking.map')} camera={camera} className="h-full min-h-72">
        <Overlay overlay={area} />
        <Overlay overlay={route} />
        <EndDots pickup={pickup} dropoff={dropoff} />
        <MapClicks onClick={pick} />
      </MapView>
      <p className="pointer-events-none absolute top-2 left-2 rounded-full bg-surface px-3 py-1 text-xs font-medium shadow-card">
        {hint}
      </p>
    </div>
  );
}
