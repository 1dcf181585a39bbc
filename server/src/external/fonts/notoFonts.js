import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

export const FONT_FAMILY = 'Noto Sans';

// In order of preference. Each package is cut into small files, and only those that a text needs are loaded.
const PACKAGES = ['', '-arabic', '-hebrew', '-thai', '-devanagari', '-sc', '-jp', '-kr'].map(
  (script) => `noto-sans${script}`,
);

const parseRanges = (unicodeRange) =>
  unicodeRange.split(',').map((range) => {
    const [first, last = first] = range.replace('U+', '').split('-');
    return [parseInt(first, 16), parseInt(last, 16)];
  });

// Each script's package repeats the Latin letters of the first.
const repeatsTheFirst = (name, subset) => name !== PACKAGES[0] && /^(latin|cyrillic|greek|vietnamese)/.test(subset);

const subsetsOf = (name) =>
  Object.entries(require(`@fontsource-variable/${name}/unicode.json`))
    .filter(([subset]) => !repeatsTheFirst(name, subset))
    .reverse()
    .map(([subset, unicodeRange]) => {
      const file = `${name}-${subset.replace(/[[\]]/g, '')}-wght-normal.woff2`;
      return {
        name: file,
        ranges: parseRanges(unicodeRange),
        data: () => readFile(require.resolve(`@fontsource-variable/${name}/files/${file}`)),
      };
    });

/** One family that draws Latin, Greek, Cyrillic, Arabic, Hebrew, Thai, Devanagari, Chinese, Japanese and Korean. */
export const notoFonts = PACKAGES.flatMap(subsetsOf).map((font, subsetRank) => ({
  ...font,
  subsetOf: FONT_FAMILY,
  subsetRank,
}));
