export const HOME_COUNTRY = 'SR';
export const CITY_CENTRE = { lat: 5.8262, lng: -55.1567 };
export const EMERGENCY_NUMBER = '115';
export const SEATS = 4;

/** This near the equator, on a map of 512-pixel tiles. */
export const METRES_PER_PIXEL_AT_ZOOM_0 = 78_000;
