import { fileURLToPath } from 'node:url';
import { Children } from 'react';
import { Image, PixelRatio, Platform, StyleSheet, Text } from 'react-native';
import sharp from 'sharp';
import { nativeCall, writeToCache } from '../support/imaging';

const loaded = new Set();
const initial = () => ({ faults: [], captures: [] });
let state = initial();

export const fakeViewShot = {
  /** One for each coming capture: 'error', or a success that is 'blank', has 'no picture' or has 'no text'. */
  misbehave: (...faults) => Object.assign(state, { faults }),
  /** `{width, height, texts}` of each view that was captured, in pixels. */
  captures: () => state.captures,
};

export function resetFake() {
  state = initial();
  loaded.clear();
}

// Jest's Image never loads. Here it loads a little after it is mounted, and is blank in a capture until then.
Image.prototype.componentDidMount = function load() {
  const { source, onLoad } = this.props;
  if (!onLoad) return;
  setTimeout(() => {
    loaded.add(source.uri);
    onLoad({ nativeEvent: { source } });
  }, 30);
};

const pixels = (points = 0) => Math.round(points * PixelRatio.get());
const escaped = (text) => text.replace(/[<&]/g, (character) => `&#${character.charCodeAt(0)};`);

function shapeOf({ type, props }) {
  const { left, top, width, height, backgroundColor, color, fontSize, fontWeight } = StyleSheet.flatten(props.style);
  if (type !== Text) {
    return `<rect x="${pixels(left)}" y="${pixels(top)}" width="${pixels(width)}" height="${pixels(height)}" fill="${backgroundColor}"/>`;
  }
  const size = pixels(fontSize * (props.allowFontScaling === false ? 1 : PixelRatio.getFontScale()));
  return `<text x="${pixels(left)}" y="${pixels(top + height / 2) + size * 0.35}" fill="${color}" font-size="${size}"
    font-family="sans-serif" font-weight="${fontWeight ?? 'normal'}">${escaped(props.children)}</text>`;
}

async function draw(view, fault) {
  const style = StyleSheet.flatten(view.props.style);
  const [width, height] = [pixels(style.width), pixels(style.height)];
  const children = Children.toArray(view.props.children);
  const picture = children.find(({ type }) => type === Image).props;
  state.captures.push({
    width,
    height,
    texts: children.filter(({ type }) => type === Text).map(({ props }) => props.children),
  });
  if (fault === 'blank') return sharp({ create: { width, height, channels: 4, background: 'transparent' } });

  // Android fades a picture in, and may decode it at a fraction of its size, unless it is told not to.
  const faithful = Platform.OS === 'ios' || (picture.fadeDuration === 0 && picture.resizeMethod === 'scale');
  const layers = [];
  if (loaded.has(picture.source.uri) && faithful && fault !== 'no picture') {
    const input = await sharp(fileURLToPath(picture.source.uri))
      .resize(width, height, { fit: 'fill' })
      .png({ compressionLevel: 0 })
      .toBuffer();
    layers.push({ input });
  }
  const shapes = children.filter(({ type }) => type !== Image && !(type === Text && fault === 'no text')).map(shapeOf);
  layers.push({
    input: Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes.join('')}</svg>`,
    ),
  });
  return sharp({
    create: { width, height, channels: 4, background: style.backgroundColor ?? 'transparent' },
  }).composite(layers);
}

export const captureRef = ({ current: view }, options) =>
  nativeCall('capture', async () => {
    const ios = Platform.OS === 'ios';
    const fault = ios && !options.useRenderInContext ? 'blank' : state.faults.shift();
    if (fault === 'error' || view.props.collapsable !== false) throw new Error('Failed to capture view snapshot');

    let bytes = await (await draw(view, fault)).png({ compressionLevel: 0 }).toBuffer();
    if (options.width) {
      // Android scales what it drew. iOS takes the size as points.
      const scale = ios ? PixelRatio.get() : 1;
      bytes = await sharp(bytes)
        .resize(Math.round(options.width * scale), Math.round(options.height * scale))
        .toBuffer();
    }
    const uri = writeToCache(bytes, 'png');
    return ios ? fileURLToPath(uri) : uri;
  });
