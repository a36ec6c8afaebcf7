import {
  boundsAround,
  boundsOfAreas,
  pointsOfTrip,
  routeOverlay,
  serviceAreaOverlay,
} from '@tyari/common/mapLayers.js';
import { PALETTE } from '@tyari/common/palette.js';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useServerData } from '../../hooks/useServerData.js';
import { toastFailure } from '../../services/changes.js';
import { http } from '../../services/http.js';
import { t } from '../../services/i18n.js';
import { MapView, Overlay, useMap } from '../map/MapView.jsx';
import { EndDots } from '../map/TripMap.jsx';

const colours = PALETTE.light;

function PlacePicker({ onPick }) {
  const map = useMap();
  const pick = useEffectEvent(({ lngLat: { lat, lng } }) =>
    http
      .get('/places/reverse', { params: { lat, lng } })
      .then(({ place }) => onPick(place), toastFailure),
  );

  useEffect(() => map.on('click', pick).unsubscribe, [map]);
  return null;
}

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

  return (
    <div className="relative overflow-hidden rounded-lg border">
      <MapView label={t('booking.map')} camera={camera} className="h-full min-h-72">
        <Overlay overlay={area} />
        <Overlay overlay={route} />
        <EndDots pickup={pickup} dropoff={dropoff} />
        <PlacePicker onPick={onPick} />
      </MapView>
      <p className="pointer-events-none absolute top-2 left-2 rounded-full bg-surface px-3 py-1 text-xs font-medium shadow-card">
        {hint}
      </p>
    </div>
  );
}
