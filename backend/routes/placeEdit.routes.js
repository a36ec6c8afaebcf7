import { PLACE_EDIT } from '@tyari/common/places.js';
import Joi from 'joi';
import { validate, validateById, validateCreate } from '../middlewares/validate.middleware.js';
import { clearable, cursor, lat, line, lng, oneOf, place, searchWords } from './fields.js';

// Search could never find a name without a letter or a digit.
const name = line(PLACE_EDIT.longestName)
  .empty()
  .pattern(/[\p{L}\p{N}]/u, 'not_a_name');

const details = Joi.object({
  name,
  otherNames: Joi.array().items(name).max(PLACE_EDIT.mostOtherNames),
  category: clearable(oneOf(...PLACE_EDIT.categories)),
  lat,
  lng,
  hidden: Joi.boolean(),
}).and('lat', 'lng');

const newEdit = details
  .keys({ replaces: place })
  .fork(['name', 'lat'], (field) =>
    field.when('replaces', { not: Joi.exist(), then: Joi.required() }),
  );

export function addPlaceEditRoutes(router, allow, placeEdits) {
  const managers = allow.ops('manage');

  router.get(
    '/ops/places',
    managers,
    validate({ query: { q: searchWords, cursor } }),
    placeEdits.list,
  );
  router.post('/ops/places', managers, validateCreate(newEdit), placeEdits.create);
  router.get('/ops/places/:id', managers, validateById(), placeEdits.show);
  router.patch('/ops/places/:id', managers, validateById(details), placeEdits.update);
  router.delete('/ops/places/:id', managers, validateById(), placeEdits.remove);
}
