import { validate } from '../middlewares/validate.middleware.js';
import { day } from './fields.js';

export function addReportRoutes(router, allow, reports) {
  const ops = allow.roles('ops');

  router.get('/ops/live', ops, reports.showFleet);
  router.get('/ops/alerts', ops, reports.listAlerts);
  router.get('/ops/figures', ops, validate({ query: { day } }), reports.showDay);
  router.get('/ops/pickup-times', ops, reports.showPickupTimes);
}
