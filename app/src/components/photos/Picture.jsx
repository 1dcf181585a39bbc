import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { tones } from '../../core/theme';
import Glyph from '../atoms/Glyph';

/** Fills its parent with a photo, or with a grey mark until there is one to show. */
export default function Picture({ source, fit = 'cover' }) {
  const [failed, setFailed] = useState(null);
  if (!source || failed === source) {
    return (
      <View style={[StyleSheet.absoluteFill, styles.missing]}>
        <Glyph icon={faImage} size={24} color={tones.neutral.mark} />
      </View>
    );
  }
  // Memory only: the disk cache would outlive a sign-out on a shared phone.
  return (
    <Image
      source={source}
      cachePolicy="memory"
      contentFit={fit}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
      onError={() => setFailed(source)}
    />
  );
}

const styles = StyleSheet.create({
  missing: { alignItems: 'center', justifyContent: 'center' },
});
