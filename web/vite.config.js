import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { WEB_BASE_PATH } from '@dutytap/domain/web-platform';

export default defineConfig({
  base: `${WEB_BASE_PATH}/`,
  plugins: [react()],
  // The entry chunk holds React, MUI and the form libraries, which every page needs. Pages load lazily.
  build: { chunkSizeWarningLimit: 1000 },
});
