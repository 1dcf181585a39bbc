import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);
const loader = (file) => () => readFile(require.resolve(file));

const MAIN = 'Noto Sans';
const OTHER_SCRIPTS = 'Noto Sans Scripts';

// Latin, Greek, Cyrillic and Devanagari. Whole files, so that an accented letter is never pieced together from two.
const mainFonts = Object.entries({ 400: '400Regular', 700: '700Bold' }).map(([weight, style]) => ({
  name: MAIN,
  weight: Number(weight),
  data: loader(`@expo-google-fonts/noto-sans/${style}/NotoSans_${style}.ttf`),
}));

const parseRanges = (unicodeRange) =>
  unicodeRange.split(',').map((range) => {
    const [first, last = first] = range.replace('U+', '').split('-');
    return [parseInt(first, 16), parseInt(last, 16)];
  });

// These come cut into small files, and only those that a text needs are loaded. What the main font has is left out.
const FIRST_OTHER_LETTER = 0x590;

function subsetsOf(folder, weight) {
  const family = folder.split('/')[1];
  return Object.entries(require(`${folder}/unicode.json`))
    .filter(([subset]) => !/^(latin|cyrillic|greek|vietnamese)/.test(subset))
    .reverse()
    .map(([subset, unicodeRange]) => {
      const name = `${family}-${subset.replace(/[[\]]/g, '')}-${weight}-normal.woff2`;
      const ranges = parseRanges(unicodeRange).filter(([, last]) => last >= FIRST_OTHER_LETTER);
      return { name, ranges, subsetOf: OTHER_SCRIPTS, data: loader(`${folder}/files/${name}`) };
    })
    .filter(({ ranges }) => ranges.length > 0);
}

const otherFonts = ['arabic', 'hebrew', 'thai', 'sc', 'jp', 'kr']
  .flatMap((script) => subsetsOf(`@fontsource-variable/noto-sans-${script}`, 'wght'))
  .concat(subsetsOf('@fontsource/noto-emoji', 400))
  .map((font, subsetRank) => ({ ...font, subsetRank }));

/** The font options of the PDF renderer and the stamp painter, which read no system font. */
export const notoFonts = { fonts: [...mainFonts, ...otherFonts], fontFamilies: [MAIN, OTHER_SCRIPTS] };
