import { createShareController } from '../controllers/share.controller.js';
import { validate } from '../middlewares/validate.middleware.js';
import { id } from './fields.js';

export function addShareRoutes(router, { allow, services }) {
  const shares = createShareController(services);
  const ownRide = [allow.roles('rider'), validate({ params: { id } })];

  router.post('/rides/:id/share', ownRide, shares.start);
  router.delete('/rides/:id/share', ownRide, shares.stop);
  router.get('/share/:token/trip', allow.anyone, shares.follow);
}
