// Runs in a worker thread; see index.js.
import { render } from 'takumi-pdf';
import { notoFonts } from '../fonts/notoFonts.js';

const pixels = (points) => (points * 96) / 72;

export const warmUp = () => render('<b>A</b>a', notoFonts);

export default function renderPdf({ html, footer, images, page, language, metadata }) {
  const margin = pixels(page.margin);
  return render(html, {
    size: { width: pixels(page.width), height: pixels(page.height) },
    margin: { top: margin, right: margin, left: margin, bottom: 'auto' },
    footer,
    images: { sources: images, cache: 'none' },
    ...notoFonts,
    uncoveredText: 'blank',
    lang: language,
    metadata,
  });
}
