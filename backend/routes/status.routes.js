import { createStatusController } from '../controllers/status.controller.js';

export function addStatusRoutes(router, { allow, services }) {
  const status = createStatusController(services);

  router.get('/health', allow.anyone, status.showHealth);
  router.get('/service', allow.anyone, status.showService);
}
