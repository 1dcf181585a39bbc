const pairOf = (number) =>
  new RegExp(`^\\(?\\s*(${number})\\s*°?\\s*([NS])?\\s*[,;\\s]\\s*(${number})\\s*°?\\s*([EWO])?\\s*\\)?$`, 'i');

const WITH_POINTS = pairOf('[+-]?\\d+(?:\\.\\d+)?');
const WITH_COMMAS = pairOf('[+-]?\\d+(?:,\\d+)?');
const ONE_NUMBER = /^[+-]?\d+,\d+$/;

// "O" is west, in Spanish.
const signed = (number, side = '') => `${/[SWO]/i.test(side) ? '-' : ''}${number.replace(',', '.')}`;

/** `{lat, lng}` as text, from both pasted together as map apps copy them. Null for anything else, such as `51,5`. */
export function coordinatePair(typed) {
  const text = typed.trim().replaceAll('\u2212', '-');
  const match = ONE_NUMBER.test(text) ? null : (WITH_POINTS.exec(text) ?? WITH_COMMAS.exec(text));
  return match && { lat: signed(match[1], match[2]), lng: signed(match[3], match[4]) };
}
