// Pictures whose sharpness, orientation and contrast can be measured, and the measures.
import sharp from 'sharp';

const GRATING_PERIOD_AT_2048 = 4;

/**
 * A JPEG with snow (or night) along the bottom where the stamp goes, a red square in the top left
 * corner, and stripes so fine that they survive at 2048 px and not at the size of a phone's screen.
 */
export function testCard({ width, height, ground = 255 }) {
  const period = (GRATING_PERIOD_AT_2048 * Math.max(width, height)) / 2048;
  const pixels = Buffer.alloc(width * height * 3, ground);
  for (let y = 0; y < height / 2; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const stripe = 128 + 80 * Math.sin((2 * Math.PI * x) / period);
      pixels.set(x < width / 8 && y < height / 8 ? [220, 0, 0] : [stripe, stripe, stripe], (y * width + x) * 3);
    }
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .jpeg({ quality: 95 })
    .toBuffer();
}

async function region(jpeg, [left, top, right, bottom]) {
  const { width, height } = await sharp(jpeg).metadata();
  const box = { left: left * width, top: top * height, width: (right - left) * width, height: (bottom - top) * height };
  return sharp(jpeg).extract(Object.fromEntries(Object.entries(box).map(([side, at]) => [side, Math.floor(at)])));
}

/** Whether the red square is in the top left corner of the stored pixels, with no help from an EXIF tag. */
export async function isUpright(jpeg) {
  const [red, green] = await (
    await region(jpeg, [0.02, 0.02, 0.1, 0.1])
  )
    .resize(1, 1, { fit: 'fill' })
    .raw()
    .toBuffer();
  return red > 180 && green < 60 && ((await sharp(jpeg).metadata()).orientation ?? 1) === 1;
}

async function stripeStrength(jpeg) {
  const levels = await (await region(jpeg, [0.3, 0.2, 0.7, 0.3])).greyscale().raw().toBuffer();
  return levels.reduce((sum, level, index) => sum + Math.abs(level - (levels[index - 1] ?? level)), 0) / levels.length;
}

/** The share of the card's fine detail that `jpeg` keeps, where 1 is a direct resize of it at the same quality. */
export async function detailKept(jpeg, card) {
  const { width, height } = await sharp(jpeg).metadata();
  const direct = await sharp(card).rotate().resize(width, height).jpeg({ quality: 80 }).toBuffer();
  return (await stripeStrength(jpeg)) / (await stripeStrength(direct));
}

export const LEAST_DETAIL = 0.8;

const luminance = (level) => ((level / 255 + 0.055) / 1.055) ** 2.4;

/** The WCAG contrast between the stamp's letters and the band behind them. */
export async function stampContrast(jpeg) {
  const levels = (await (await region(jpeg, [0, 0.9, 0.5, 1])).greyscale().raw().toBuffer()).sort();
  const [band, ink] = [0.5, 0.99].map((share) => luminance(levels[Math.floor(levels.length * share)]));
  return (ink + 0.05) / (band + 0.05);
}

/** The first entry of the luminance table that the JPEG standard scales by quality: 6 at quality 80. */
export const firstQuantiser = (jpeg) => jpeg[jpeg.indexOf(Buffer.from([0xff, 0xdb, 0x00])) + 5];
