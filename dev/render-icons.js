// Renders mobile/assets from the "clock-check-outline" glyph of Material Design Icons (Apache 2.0).
import path from 'node:path';
import { mdiClockCheckOutline } from '@mdi/js';
import sharp from 'sharp';

const GLYPH_SIZE = 24;
const ASSET_DIRECTORY = path.join(import.meta.dirname, '../mobile/assets');
const BACKGROUND_SVG = `
  <linearGradient id="brand" x2="1" y2="1"><stop stop-color="#1976D2"/><stop offset="1" stop-color="#0D47A1"/></linearGradient>
  <rect width="100%" height="100%" fill="url(#brand)"/>`;

const ASSETS = [
  { fileName: 'icon.png', size: 1024, glyphFraction: 0.64, isOpaque: true },
  { fileName: 'adaptive-icon.png', size: 1024, glyphFraction: 0.44, isOpaque: false },
  { fileName: 'splash-icon.png', size: 512, glyphFraction: 0.9, isOpaque: false },
  { fileName: 'notification-icon.png', size: 96, glyphFraction: 1, isOpaque: false },
];

for (const { fileName, size, glyphFraction, isOpaque } of ASSETS) {
  const offset = (size * (1 - glyphFraction)) / 2;
  const transform = `translate(${offset} ${offset}) scale(${(size * glyphFraction) / GLYPH_SIZE})`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
    ${isOpaque ? BACKGROUND_SVG : ''}<path fill="#FFFFFF" transform="${transform}" d="${mdiClockCheckOutline}"/>
  </svg>`;
  await sharp(Buffer.from(svg)).flatten(isOpaque).toFile(path.join(ASSET_DIRECTORY, fileName));
}
