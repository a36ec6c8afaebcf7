import {
  approachOverlay,
  routeOverlay,
  serviceAreaOverlay,
  walksOverlay,
} from '@tyari/common/mapLayers.js';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../hooks/useServices.js';
import { useTheme } from '../../styles/theme/index.js';
import { PlaceMarker } from './markers.js';
import { useMapStyle } from './useMapStyle.js';

/** The platform's map in the theme's colours. `trip` is a ride or a quote: its lines and its ends. */
export function CityMap({ areas, trip, children, ...props }) {
  const { Map } = useServices();
  const { colors } = useTheme();
  const mapStyle = useMapStyle();
  const { pickup, dropoff, routeGeometry, approachGeometry } = trip ?? {};

  const layers = useMemo(
    () =>
      [
        areas && serviceAreaOverlay(areas, colors),
        routeGeometry && walksOverlay({ pickup, dropoff, routeGeometry }, colors),
        routeGeometry && routeOverlay(routeGeometry, colors),
        approachGeometry && approachOverlay(approachGeometry, colors),
      ].filter(Boolean),
    [areas, pickup, dropoff, routeGeometry, approachGeometry, colors],
  );

  return (
    <Map mapStyle={mapStyle} layers={layers} style={StyleSheet.absoluteFill} {...props}>
      {pickup && <PlaceMarker end="pickup" point={pickup} />}
      {dropoff && <PlaceMarker end="dropoff" point={dropoff} />}
      {children}
    </Map>
  );
}
