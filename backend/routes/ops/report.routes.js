import { createReportController } from '../../controllers/ops/report.controller.js';
import { validate } from '../../middlewares/validate.middleware.js';
import { cursor, day, days, oneOf, optionalId } from './fields.js';

const entryFilters = {
  ...days,
  driverId: optionalId,
  kind: oneOf('charge', 'refund', 'unpaid'),
  cursor,
};

export function addReportRoutes(router, { allow, services }) {
  const reports = createReportController(services.ops);
  const ops = allow.roles('ops');

  router.get('/ops/live', ops, reports.showFleet);
  router.get('/ops/alerts', ops, reports.listAlerts);
  router.get('/ops/figures', ops, validate({ query: { day } }), reports.showDay);
  router.get('/ops/pickup-times', ops, reports.showPickupTimes);
  router.get('/ops/day-close', ops, validate({ query: { ...days, cursor } }), reports.listTakings);
  router.get('/ops/day-close/entries', ops, validate({ query: entryFilters }), reports.listEntries);
  router.get('/ops/day-close.csv', ops, validate({ query: days }), reports.exportEntries);
}
