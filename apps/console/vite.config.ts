import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  plugins: [react()],
  build: {
    outDir: '../../dist/console',
    emptyOutDir: true,
    rolldownOptions: {
      input: { index: 'index.html', fonts: 'src/fonts.css' },
      output: {
        assetFileNames: ({ names }) =>
          names.includes('fonts.css') ? 'fonts.css' : 'assets/[name]-[hash][extname]',
      },
    },
    // The server's content security policy takes no fonts or scripts from data: addresses.
    assetsInlineLimit: 0,
    // MapLibre is one chunk of this size, fetched when a map is first shown.
    chunkSizeWarningLimit: 1200,
  },
});
