import { existsSync } from 'node:fs';
import path from 'node:path';
import express from 'express';
import { WEB_BASE_PATH } from '@dutytap/domain/web-platform';
import { rejectUnknownRoute } from '../middleware/error-handler.js';

const BUILD_DIRECTORY = path.join(import.meta.dirname, '../../../web/dist');
const PAGE_FILE_NAME = 'index.html';

// The name of an asset contains a hash of its content.
function setAssetHeaders(response) {
  response.setHeader('Cache-Control', 'public, max-age=31536000, immutable');
}

export function registerWebPlatformRoutes(app) {
  app.get('/', (request, response) => response.redirect(`${WEB_BASE_PATH}/`));

  app.use(
    `${WEB_BASE_PATH}/assets`,
    express.static(path.join(BUILD_DIRECTORY, 'assets'), { setHeaders: setAssetHeaders }),
    rejectUnknownRoute,
  );

  // The browser does the routing, so every path gets the same page.
  app.get(`${WEB_BASE_PATH}{/*pagePath}`, (request, response) => {
    if (!existsSync(path.join(BUILD_DIRECTORY, PAGE_FILE_NAME))) {
      response.status(503).type('text').send('The web platform is not built. Run "npm run build".');
      return;
    }
    response.sendFile(PAGE_FILE_NAME, { root: BUILD_DIRECTORY });
  });
}
