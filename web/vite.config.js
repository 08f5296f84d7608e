import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { WEB_BASE_PATH } from '@dutytap/domain/web-platform';

export default defineConfig({
  base: `${WEB_BASE_PATH}/`,
  plugins: [react()],
  build: {
    // Inlined font subsets would more than double the render-blocking stylesheet.
    assetsInlineLimit: 0,
    // The entry chunk holds the shared libraries, Sign-in and the planner. The other company pages load lazily.
    chunkSizeWarningLimit: 1200,
  },
});
