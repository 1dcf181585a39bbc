import { Image, StyleSheet } from 'react-native';
import { palette, radius } from '../../core/theme';

const APP_MARK = require('../../../assets/logo.png');

/** A company's logo on white, or without `uri` the app's own. It is decorative: a name always stands beside it. */
export default function BrandMark({ uri, size }) {
  return (
    <Image
      alt=""
      aria-hidden
      source={uri ? { uri } : APP_MARK}
      resizeMode="contain"
      style={[{ width: size, height: size }, uri && styles.ground]}
    />
  );
}

const styles = StyleSheet.create({ ground: { borderRadius: radius.control, backgroundColor: palette.white } });
