import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  plugins: [react()],
  envDir: '..',
  build: {
    outDir: '../dist/console',
    emptyOutDir: true,
    // The Content-Security-Policy in index.html allows no inlined font.
    assetsInlineLimit: 0,
    // In kB. Every page needs React and the Firebase SDK, so splitting by route saves little.
    chunkSizeWarningLimit: 1600,
  },
});
