import { validate } from '../middlewares/validate.middleware.js';
import { day } from './fields.js';

export function addReportRoutes(router, allow, reports) {
  router.get('/ops/live', allow.ops('dispatch'), reports.showFleet);
  router.get('/ops/alerts', allow.ops('dispatch'), reports.listAlerts);
  router.get('/ops/figures', allow.ops('read'), validate({ query: { day } }), reports.showDay);
  router.get('/ops/pickup-times', allow.ops('read'), reports.showPickupTimes);
}
