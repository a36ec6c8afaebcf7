import path from 'node:path';
import express from 'express';

/** The built admin, and the "Share trip" page that is built with it. */
export function addPageRoutes(router, allow, adminDir) {
  const page = (file) => (req, res) =>
    res.set('X-Robots-Tag', 'noindex').sendFile(file, { root: adminDir });

  // Each asset's name holds a hash of its content.
  const assets = express.static(path.join(adminDir, 'assets'), {
    fallthrough: false,
    setHeaders: (res) => res.set('Cache-Control', 'public, max-age=31536000, immutable'),
  });

  router.use('/admin/assets', allow.anyone, assets);
  router.get('/admin/{*page}', allow.anyone, page('index.html'));
  router.get('/admin', allow.anyone, (req, res) => res.redirect('/admin/'));
  router.get('/share/:token', allow.anyone, page('share.html'));
}
