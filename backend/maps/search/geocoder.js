import { createPlaceSearch } from './placeSearch.js';
import { createSpotNamer } from './spotNamer.js';

export const createGeocoder = (gazetteer) => ({
  search: createPlaceSearch(gazetteer),
  nameSpot: createSpotNamer(gazetteer),
});
