import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  plugins: [react()],
  build: {
    outDir: '../../dist/console',
    emptyOutDir: true,
    // The server's content security policy takes no fonts or scripts from data: addresses.
    assetsInlineLimit: 0,
    // MapLibre is one chunk of this size, fetched when a map is first shown.
    chunkSizeWarningLimit: 1200,
  },
});
