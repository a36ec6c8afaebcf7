import polyline from '@mapbox/polyline';

// Lines are stored as the route engine writes them: encoded polylines, exact to a decimetre.
const PRECISION = 6;

export const packLine = (coordinates) =>
  polyline.fromGeoJSON({ type: 'LineString', coordinates }, PRECISION);

export const unpackLine = (text) => polyline.toGeoJSON(text, PRECISION).coordinates;
