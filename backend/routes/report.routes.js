import { validate } from '../middlewares/validate.middleware.js';
import { day, language, month } from './fields.js';

export function addReportRoutes(router, allow, reports) {
  router.get('/ops/live', allow.ops('dispatch'), reports.showFleet);
  router.get('/ops/alerts', allow.ops('dispatch'), reports.listAlerts);
  router.get('/ops/figures', allow.ops('read'), validate({ query: { day } }), reports.showDay);
  router.get('/ops/pickup-times', allow.ops('read'), reports.showPickupTimes);
  router.get(
    '/ops/reports/week',
    allow.ops('read'),
    validate({ query: { to: day } }),
    reports.showWeek,
  );
  router.get(
    '/ops/reports/month',
    allow.ops('books'),
    validate({ query: { month } }),
    reports.showMonth,
  );
  router.get(
    '/ops/reports/month.xlsx',
    allow.ops('books'),
    validate({ query: { month, language } }),
    reports.exportMonth,
  );
}
