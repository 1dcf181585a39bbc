import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { nativeCall, writeToCache } from '../support/imaging';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

// Room for one 12-megapixel picture and a few working copies, and not for two.
const MOST_PIXELS = 23_000_000;
const held = new Set();
let failures = 0;

export const fakeManipulator = {
  heldCount: () => held.size,
  failNext: (count) => (failures = count),
};

export function resetFake() {
  held.clear();
  failures = 0;
}

const editing = ({ data, info: { width, height, channels } }) => sharp(data, { raw: { width, height, channels } });
const toPixels = (pipeline) => pipeline.raw().toBuffer({ resolveWithObject: true });

class ImageRef {
  constructor(pixels) {
    Object.assign(this, { pixels, width: pixels.info.width, height: pixels.info.height });
    if ([...held, this].reduce((sum, image) => sum + image.width * image.height, 0) > MOST_PIXELS) {
      throw new Error('Out of memory');
    }
    held.add(this);
  }

  read() {
    if (!held.has(this)) throw new Error('This image has been released');
    return this.pixels;
  }

  release() {
    held.delete(this);
  }

  saveAsync({ format, compress = 1, base64 }) {
    return nativeCall('save', async () => {
      // JPEG has no transparency, so what was not drawn turns black.
      const image = editing(this.read());
      const encoder =
        format === 'png' ? image.png({ compressionLevel: 0 }) : image.flatten().jpeg({ quality: compress * 100 });
      const bytes = await encoder.toBuffer();
      const { width, height } = this;
      return { uri: writeToCache(bytes, format), width, height, base64: base64 ? bytes.toString('base64') : undefined };
    });
  }
}

class Context {
  steps = [];

  constructor(source) {
    this.source = source;
  }

  resize({ width, height }) {
    this.steps.push((image) => image.resize(width, height, { fit: height ? 'fill' : 'inside' }));
  }

  crop({ originX, originY, width, height }) {
    this.steps.push((image) => image.extract({ left: originX, top: originY, width, height }));
  }

  release() {}

  renderAsync() {
    return nativeCall('render', async () => {
      if (failures-- > 0) throw new Error('Could not load the image');
      // A path without file:// is refused, as it is on Android.
      let pixels =
        this.source instanceof ImageRef
          ? this.source.read()
          : await toPixels(sharp(fileURLToPath(this.source)).rotate());
      for (const step of this.steps) pixels = await toPixels(step(editing(pixels)));
      return new ImageRef(pixels);
    });
  }
}

export const ImageManipulator = { manipulate: (source) => new Context(source) };
