export const TORARICA = { lat: 5.82811, lng: -55.14656, label: 'Torarica Hotel & Casino' };
export const HERMITAGE_MALL = { lat: 5.81905, lng: -55.20493, label: 'Hermitage Mall' };
export const ACROSS_THE_RIVER = { lat: 5.8075, lng: -55.1415, label: 'Meerzorg' };

const METRES_PER_DEGREE = 111_195;

export const northOf = (place, metres) => ({
  ...place,
  lat: place.lat + metres / METRES_PER_DEGREE,
});
