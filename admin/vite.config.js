import tailwindcss from '@tailwindcss/vite';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/admin/',
  plugins: [react(), tailwindcss()],
  worker: { format: 'es' },
  build: {
    // The content security policy allows no fonts from data: URLs.
    assetsInlineLimit: 0,
    // MapLibre alone is about 1 MB, and only pages with a map load it.
    chunkSizeWarningLimit: 1200,
    rolldownOptions: { input: ['index.html', 'share.html'] },
  },
});
