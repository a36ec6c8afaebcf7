import { MAX_LENGTH } from '@tyari/common/limits.js';
import Joi from 'joi';
import { validate, validateById } from '../middlewares/validate.middleware.js';
import { SAVED_PLACE_KINDS } from '../services/booking/place.service.js';
import { lat, line, lng, place, point } from './fields.js';

const search = Joi.object({ q: line(MAX_LENGTH.placeSearch).default(''), lat, lng }).and(
  'lat',
  'lng',
);

const name = line(MAX_LENGTH.savedPlaceName);

const savedPlace = {
  kind: Joi.string()
    .valid(...SAVED_PLACE_KINDS)
    .required(),
  name: Joi.when('kind', {
    is: 'other',
    then: name.required(),
    otherwise: Joi.any().strip(),
  }),
  place: place.required(),
  replace: Joi.boolean(),
};

// A blank name is an error here, not a field left out.
const savedPlaceChanges = Joi.object({ name: name.empty(), place }).or('name', 'place');

export function addPlaceRoutes(router, allow, places) {
  const riders = allow.roles('rider');

  router.get('/places', allow.signedIn, validate({ query: search }), places.search);
  router.get('/places/reverse', allow.signedIn, validate({ query: point }), places.nameSpot);
  router.get('/places/recent', riders, places.listRecent);
  router.get('/me/places', riders, places.listSaved);
  router.post('/me/places', riders, validate({ body: savedPlace }), places.save);
  router.patch('/me/places/:id', riders, validateById(savedPlaceChanges), places.edit);
  router.delete('/me/places/:id', riders, validateById(), places.remove);
}
