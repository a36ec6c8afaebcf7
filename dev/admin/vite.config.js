import admin from '../../admin/vite.config.js';

const reloadOnRebuild = {
  name: 'reload-on-rebuild',
  transformIndexHtml: {
    order: 'pre',
    handler: () => [
      { tag: 'script', attrs: { type: 'module', src: '../dev/admin/reloadOnRebuild.js' } },
    ],
  },
};

// A build, not Vite's dev server, so that the backend serves it under production's security headers.
export default {
  ...admin,
  plugins: [...admin.plugins, reloadOnRebuild],
  // The last build stays, so that the admin still opens while an edit does not compile.
  build: {
    ...admin.build,
    emptyOutDir: false,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
  },
};
