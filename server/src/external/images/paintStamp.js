import { Renderer } from '@takumi-rs/core';
import { notoFonts } from '../fonts/notoFonts.js';

const renderer = new Renderer();

const lineNode = (band, { text, left, top, width, height, fontSize, bold }) => ({
  type: 'text',
  text,
  style: {
    position: 'absolute',
    left,
    top: top - band.top,
    width,
    fontSize,
    lineHeight: `${height}px`,
    fontWeight: bold ? 700 : 400,
    whiteSpace: 'nowrap',
  },
});

/** The band of a `stampLayout`, as a layer for sharp's `composite`. */
export async function paintStamp({ band, ink, lines }) {
  const { width, height } = band;
  const node = {
    type: 'container',
    style: { position: 'relative', width, height, backgroundColor: band.colour, color: ink },
    children: lines.map((line) => lineNode(band, line)),
  };
  const options = { width, height, format: 'png', ...notoFonts };
  return { input: await renderer.render(node, options), left: band.left, top: band.top };
}
