import { stampText } from './stampText.js';
import { wrapText } from './wrapText.js';

// White on this much black keeps a contrast of 7 even over snow, and the scene still shows through.
const BAND_OPACITY = 0.66;
const TEXT_SIZES_PER_SHORT_EDGE = 36;
const HEADING_SCALE = 1.2;
const LINE_SPACING = 1.36;

/**
 * The stamp of a `width` × `height` picture, in its pixels. A painter fills `band`, then writes each
 * line from `left`, centred on the height of its box.
 */
export function stampLayout({ photo, site, language, width, height }) {
  const textSize = Math.max(1, Math.round(Math.min(width, height) / TEXT_SIZES_PER_SHORT_EDGE));
  const padding = Math.round(textSize / 2);
  const textWidth = width - 2 * textSize;
  const text = stampText({ photo, site, language });

  const rowsOf = (words, fontSize, bold) =>
    wrapText(words, textWidth / fontSize, 2).map((row) => ({
      text: row,
      fontSize,
      bold,
      left: textSize,
      width: textWidth,
      height: Math.round(fontSize * LINE_SPACING),
    }));
  const rows = [
    ...rowsOf(text.moment, Math.round(textSize * HEADING_SCALE), true),
    ...rowsOf(text.position, textSize, false),
    ...rowsOf(text.site, textSize, false),
  ];

  const heightOf = (some) => some.reduce((sum, row) => sum + row.height, 0);
  const bandHeight = heightOf(rows) + 2 * padding;
  const top = height - bandHeight;
  return {
    width,
    height,
    band: { left: 0, top, width, height: bandHeight, colour: `rgba(0, 0, 0, ${BAND_OPACITY})` },
    ink: '#FFFFFF',
    lines: rows.map((row, index) => ({ ...row, top: top + padding + heightOf(rows.slice(0, index)) })),
  };
}
