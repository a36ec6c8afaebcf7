export function addStatusRoutes(router, allow, status) {
  router.get('/health', allow.anyone, status.showHealth);
  router.get('/service', allow.anyone, status.showService);
}
