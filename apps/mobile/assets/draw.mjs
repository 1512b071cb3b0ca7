// Draws the app's icons beside this file, and the web's in public/: node apps/mobile/assets/draw.mjs
import { Buffer } from 'node:buffer';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const ACCENT = '#0273ce';

/** A speech bubble with a reply arrow cut out of it, on a grid of 100. */
const mark = (scale) => `
  <mask id="arrow">
    <rect width="100" height="100" fill="#fff"/>
    <path d="M45 36l-9 9 9 9M37 45h17a10 10 0 0 1 10 10v1" fill="none" stroke="#000"
      stroke-width="5.5" stroke-linecap="round" stroke-linejoin="round"/>
  </mask>
  <path transform="translate(50 50) scale(${scale}) translate(-50 -51)" fill="#fff" mask="url(#arrow)"
    d="M35 22h30a16 16 0 0 1 16 16v16a16 16 0 0 1-16 16H46L33.3 80.2A2 2 0 0 1 30 78.6V69.2A16 16 0 0 1 19 54V38a16 16 0 0 1 16-16z"/>`;
const ground = (radius) => `<rect width="100" height="100" rx="${radius}" fill="${ACCENT}"/>`;

const pictures = [
  { name: 'icon', size: 1024, shapes: ground(0) + mark(1) },
  { name: 'icon-foreground', size: 1024, shapes: mark(0.66) },
  { name: 'splash', size: 384, shapes: ground(24) + mark(1) },
  { name: 'notification', size: 96, shapes: mark(1.4) },
  { name: '../public/icon-192', size: 192, shapes: ground(0) + mark(0.9) },
  { name: '../public/icon-512', size: 512, shapes: ground(0) + mark(0.9) },
];

for (const { name, size, shapes } of pictures) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${size}" height="${size}">${shapes}</svg>`;
  await sharp(Buffer.from(svg)).toFile(fileURLToPath(new URL(`${name}.png`, import.meta.url)));
}
