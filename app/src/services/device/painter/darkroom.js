import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

/** Runs `work` with the manipulator, then frees every image that it opened and every scratch file that it named. */
export async function inDarkroom(work) {
  const held = new Set();
  const scratch = [];

  function release(object) {
    if (held.delete(object)) object.release();
  }

  /** `source` is a file's URI or an open image. Loading turns it upright. */
  async function open(source, edit = () => {}) {
    const context = ImageManipulator.manipulate(source);
    try {
      edit(context);
      const image = await context.renderAsync();
      held.add(image);
      return image;
    } finally {
      context.release();
    }
  }

  const shrink = (image, size) =>
    open(image, (context) => {
      // Android samples only neighbouring pixels, which turns fine detail to noise in steps of over a half.
      for (let width = image.width / 2; width > size.width; width /= 2) context.resize({ width: Math.round(width) });
      context.resize(size);
    });

  const crop = (source, { left, top, width, height }) =>
    open(source, (context) => context.crop({ originX: left, originY: top, width, height }));

  function discardLater(uri) {
    scratch.push(uri);
    return uri;
  }

  try {
    return await work({ open, shrink, crop, release, discardLater });
  } finally {
    held.forEach(release);
    scratch.map((uri) => new File(uri)).forEach((file) => file.exists && file.delete());
  }
}
