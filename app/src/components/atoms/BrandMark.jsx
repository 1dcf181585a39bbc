import { useEffect, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { palette, radius } from '../../core/theme';

const APP_MARK = require('../../../assets/logo.png');

/**
 * A company's logo on white, or without `uri` the app's own. It is decorative: a name always stands beside it.
 * A logo that is wider than it is tall may grow to `maxWidth`.
 */
export default function BrandMark({ uri, size, maxWidth = size }) {
  const [shape, setShape] = useState(1);
  useEffect(() => {
    // A logo that does not load stays square.
    if (uri && maxWidth > size)
      Image.getSize(
        uri,
        (width, height) => setShape(width / height),
        () => {},
      );
  }, [uri, size, maxWidth]);

  const width = Math.min(maxWidth, size * Math.max(1, uri ? shape : 1));
  return (
    <Image
      alt=""
      aria-hidden
      source={uri ? { uri } : APP_MARK}
      resizeMode="contain"
      style={[{ width, height: size }, uri && styles.ground]}
    />
  );
}

const styles = StyleSheet.create({
  ground: { borderRadius: radius.control, borderWidth: 3, borderColor: palette.white, backgroundColor: palette.white },
});
