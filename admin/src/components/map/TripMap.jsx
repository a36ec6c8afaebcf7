import { toLngLat } from '@tyari/common/geo.js';
import {
  approachOverlay,
  boundsAround,
  pointsOfTrip,
  routeOverlay,
} from '@tyari/common/mapLayers.js';
import { PALETTE } from '@tyari/common/palette.js';
import { Marker } from 'maplibre-gl';
import { useEffect, useMemo, useState } from 'react';
import carUrl from '../../../../mobile/assets/car.svg';
import { t } from './i18n.js';
import { MapView, Overlay, useMap } from './MapView.jsx';
import { dotsOverlay } from './overlays.js';

const colours = PALETTE.light;

function CarMarker({ car }) {
  const map = useMap();

  useEffect(() => {
    const element = Object.assign(new Image(), { src: carUrl, alt: '', className: 'h-11' });
    const marker = new Marker({ element, rotation: car.heading ?? 0 });
    marker.setLngLat(toLngLat(car)).addTo(map);
    return () => marker.remove();
  }, [map, car]);

  return null;
}

export function EndDots({ pickup, dropoff }) {
  const overlay = useMemo(() => {
    const ends = [
      { point: pickup, label: t('ride.pickup'), colour: colours.success },
      { point: dropoff, label: t('ride.destination'), colour: colours.danger },
    ];
    return dotsOverlay(
      'ends',
      ends.filter(({ point }) => point),
    );
  }, [pickup, dropoff]);

  return <Overlay overlay={overlay} />;
}

const holds = ([west, south, east, north], { lat, lng }) =>
  lng >= west && lng <= east && lat >= south && lat <= north;

/** The whole trip and the other points. The view only moves again when one of those is out of it. */
function useTripCamera(trip, others) {
  const frame = () => ({ bounds: boundsAround([...pointsOfTrip(trip), ...others]) });
  const [camera, setCamera] = useState(frame);
  if (!others.every((point) => holds(camera.bounds, point))) setCamera(frame());
  return camera;
}

export function TripMap({ trip, alsoInView = [], children, ...map }) {
  const { pickup, dropoff, routeGeometry, approachGeometry, car } = trip;
  const route = useMemo(() => routeOverlay(routeGeometry, colours), [routeGeometry]);
  const approach = useMemo(() => approachOverlay(approachGeometry, colours), [approachGeometry]);

  return (
    <MapView camera={useTripCamera(trip, [car, ...alsoInView].filter(Boolean))} {...map}>
      <Overlay overlay={route} />
      <Overlay overlay={approach} />
      {children}
      <EndDots pickup={pickup} dropoff={dropoff} />
      {car && <CarMarker car={car} />}
    </MapView>
  );
}
