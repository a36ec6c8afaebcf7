export const HOME_COUNTRY = 'SR';
export const CITY_CENTRE = { lat: 5.8262, lng: -55.1567 };
export const EMERGENCY_NUMBER = '115';
export const SEATS = 4;
