const WCAG_AA = 4.5;

const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));
const toHex = (rgb) => `#${rgb.map((value) => value.toString(16).padStart(2, '0')).join('')}`.toUpperCase();

function luminance(hex) {
  const [red, green, blue] = channels(hex)
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function contrast(first, second) {
  const [darker, lighter] = [luminance(first), luminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

/** White or black, whichever reads better on a `#RRGGBB` ground. */
export const textOn = (ground) => (contrast(ground, '#FFFFFF') >= WCAG_AA ? '#FFFFFF' : '#000000');

/** The colour, darkened just enough to be read as text on a light ground. */
export function inkOn(colour, lightGround = '#FFFFFF') {
  let ink = colour;
  while (contrast(ink, lightGround) < WCAG_AA) ink = toHex(channels(ink).map((value) => Math.floor(value * 0.95)));
  return ink;
}
