import { toByteArray } from 'base64-js';
import { SaveFormat } from 'expo-image-manipulator';
import decodeJpeg from 'jpeg-js/lib/decoder';

const SAMPLE = { width: 16, height: 16 };
const MOST_MEAN_DIFFERENCE = 10;
const INK_LEVEL = 200;
const BAND_LEVEL = 110;

/** The red, green and blue values of a small image. No native module hands pixels over, so they come through a JPEG. */
async function levelsOf(image, darkroom) {
  const { uri, base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 1, base64: true });
  darkroom.discardLater(uri);

  return decodeJpeg(toByteArray(base64), { useTArray: true, formatAsRGBA: false }).data;
}

async function sceneOf(image, { width, band }, darkroom) {
  const scene = await darkroom.crop(image, { left: 0, top: 0, width, height: band.top });
  const sample = await darkroom.shrink(scene, SAMPLE);
  darkroom.release(scene);
  return levelsOf(sample, darkroom);
}

/** A capture can report success and be blank. This throws unless `drawing` shows both the picture and the text. */
export async function checkDrawing({ picture, drawing, layout }, darkroom) {
  const expected = await sceneOf(picture, layout, darkroom);
  const drawn = await sceneOf(drawing, layout, darkroom);
  const difference = expected.reduce((sum, level, index) => sum + Math.abs(level - drawn[index]), 0);
  if (difference / expected.length > MOST_MEAN_DIFFERENCE) throw new Error('The picture was not drawn');

  const [heading] = layout.lines;
  const letters = await levelsOf(await darkroom.crop(drawing, { ...heading, width: 2 * heading.fontSize }), darkroom);
  if (!letters.some((level) => level > INK_LEVEL) || !letters.some((level) => level < BAND_LEVEL)) {
    throw new Error('The stamp was not drawn');
  }
}
