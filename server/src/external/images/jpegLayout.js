import { huffmanTable } from './huffman.js';

const [BASELINE, EXTENDED, HUFFMAN, SCAN, QUANTISATION, RESTARTS, COMMENT] = [0xc0, 0xc1, 0xc4, 0xda, 0xdb, 0xdd, 0xfe];
const isMetadata = (marker) => marker >> 4 === 0xe || marker === COMMENT;

function readHuffmanTables(segment, tables) {
  for (let at = 0; at < segment.length;) {
    const end = at + 17 + segment.subarray(at + 1, at + 17).reduce((sum, count) => sum + count, 0);
    const table = huffmanTable(segment[at], segment.subarray(at + 1, end));
    if (!table || end > segment.length) return false;
    tables.set(segment[at], table);
    at = end;
  }
  return true;
}

function readQuantisers(segment, quantisers) {
  for (let at = 0; at < segment.length; at += segment[at] >> 4 ? 129 : 65) quantisers.add(segment[at] & 15);
}

function describeScan({ frame, scan, tables, quantisers }) {
  const count = frame?.[5];
  if (frame?.[0] !== 8 || (count !== 1 && count !== 3) || scan[0] !== count) return null;
  const components = Array.from({ length: count }, (_, index) => {
    const [id, sampling, quantiser] = frame.subarray(6 + 3 * index);
    const [scanned, selectors] = scan.subarray(1 + 2 * index);
    const [across, down] = count === 1 ? [1, 1] : [sampling >> 4, sampling & 15];
    const [dc, ac] = [tables.get(selectors >> 4), tables.get(0x10 | (selectors & 15))];
    const usual = [1, 2].includes(across) && [1, 2].includes(down);
    return id === scanned && usual && quantisers.has(quantiser) && dc && ac && { across, down, dc, ac };
  });
  if (!components.every(Boolean)) return null;

  const unitsAlong = (pixels, side) => Math.ceil(pixels / (8 * Math.max(...components.map((each) => each[side]))));
  const blocks = components.flatMap((component) => Array(component.across * component.down).fill(component));
  const units = unitsAlong(frame.readUInt16BE(3), 'across') * unitsAlong(frame.readUInt16BE(1), 'down');
  return blocks.length <= 10 ? { blocks, units } : null;
}

/**
 * How an ordinary JPEG (sequential, 8 bits, one scan) is coded: `units` of the same `blocks`, from byte `start`,
 * with a restart marker after every `unitsPerRun`. Null for any other kind.
 */
export function jpegLayout(bytes) {
  const found = { tables: new Map(), quantisers: new Set() };
  let restartInterval = 0;
  for (let at = 2; at + 4 <= bytes.length && bytes[at] === 0xff;) {
    const marker = bytes[at + 1];
    const end = at + 2 + bytes.readUInt16BE(at + 2);
    const segment = bytes.subarray(at + 4, end);
    if (marker === SCAN) {
      const scan = describeScan({ ...found, scan: segment });
      return scan && { ...scan, start: end, unitsPerRun: restartInterval || scan.units };
    }
    if (marker === BASELINE || marker === EXTENDED) found.frame = segment;
    else if (marker === QUANTISATION) readQuantisers(segment, found.quantisers);
    else if (marker === RESTARTS) restartInterval = (segment[0] << 8) | segment[1];
    else if (marker === HUFFMAN ? !readHuffmanTables(segment, found.tables) : !isMetadata(marker)) return null;
    at = end;
  }
  return null;
}
