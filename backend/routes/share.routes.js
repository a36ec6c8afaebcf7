import { validateById } from '../middlewares/validate.middleware.js';

export function addShareRoutes(router, allow, shares) {
  const ownRide = [allow.roles('rider'), validateById()];

  router.post('/rides/:id/share', ownRide, shares.start);
  router.delete('/rides/:id/share', ownRide, shares.stop);
  router.get('/share/:token/trip', allow.anyone, shares.follow);
}
