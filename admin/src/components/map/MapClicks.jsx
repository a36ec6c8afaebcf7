import { useEffect, useEffectEvent } from 'react';
import { useMap } from './MapView.jsx';

export function MapClicks({ onClick }) {
  const map = useMap();
  const click = useEffectEvent(({ lngLat: { lat, lng } }) => onClick({ lat, lng }));

  useEffect(() => map.on('click', click).unsubscribe, [map]);
  return null;
}
