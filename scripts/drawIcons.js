// Redraws app/assets. Run `node scripts/drawIcons.js` after changing the mark.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const NAVY = '#003F75';
const WHITE = '#FFFFFF';
const GREEN = '#4CAF50';

// A map pin with a tick, inside a viewfinder's corners: the place, the work and the photo.
const PIN = 'M50 79C41 68 31 58 31 43a19 19 0 0 1 38 0c0 15-10 25-19 36z';
const TICK = 'M41.5 43.5l6 6 11.5-12';
const CORNERS =
  'M14 30V20a6 6 0 0 1 6-6h10M70 14h10a6 6 0 0 1 6 6v10M86 70v10a6 6 0 0 1-6 6H70M30 86H20a6 6 0 0 1-6-6V70';

function mark({ scale, ground = 'none', corner = 0, frame = GREEN }) {
  const line = 'fill="none" stroke-linecap="round" stroke-linejoin="round"';
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="1024" height="1024">
    <mask id="tick"><rect width="100" height="100" fill="white"/><path d="${TICK}" ${line} stroke="black" stroke-width="5.5"/></mask>
    <rect width="100" height="100" rx="${corner}" fill="${ground}"/>
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
      <path d="${CORNERS}" ${line} stroke="${frame}" stroke-width="5"/>
      <path d="${PIN}" fill="${WHITE}" mask="url(#tick)"/>
    </g>
  </svg>`;
}

const tile = { scale: 0.86, ground: NAVY, corner: 22 };
const IMAGES = {
  'assets/icon.png': [1024, { scale: 0.84, ground: NAVY }],
  // Android crops an adaptive icon to a circle 61% as wide as the image.
  'assets/adaptive-icon.png': [1024, { scale: 0.58 }],
  'assets/monochrome-icon.png': [1024, { scale: 0.58, frame: WHITE }],
  'assets/splash.png': [1024, { scale: 0.86 }],
  'assets/logo.png': [288, tile],
  'assets/favicon.png': [48, tile],
  'public/icon.png': [512, { scale: 0.72, ground: NAVY }],
};

for (const [name, [size, options]] of Object.entries(IMAGES)) {
  await sharp(Buffer.from(mark(options)))
    .resize(size)
    .png({ palette: true })
    .toFile(fileURLToPath(new URL(`../app/${name}`, import.meta.url)));
}
