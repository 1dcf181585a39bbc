import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { palette, space } from '../../core/theme';
import Viewfinder from '../../services/device/views/Viewfinder';

/** The room between the camera's bars: the live picture, with `children` over its top and `bottom` over its foot. */
export default function CameraStage({ live, mount, flashing, bottom, children, ...viewfinder }) {
  const { width, height } = useWindowDimensions();
  const [area, setArea] = useState({ width, height });
  const measure = ({ nativeEvent: { layout } }) => setArea({ width: layout.width, height: layout.height });

  return (
    <View style={styles.stage} onLayout={measure}>
      {live && <Viewfinder key={mount} area={area} {...viewfinder} />}
      {flashing && <View style={[StyleSheet.absoluteFill, styles.flash]} />}
      <View style={[styles.overlay, styles.top]}>{children}</View>
      <View style={[styles.overlay, styles.bottom]}>{bottom}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  flash: { backgroundColor: palette.black, opacity: 0.35 },
  overlay: { position: 'absolute', width: '100%', maxWidth: 480, padding: space.sm, gap: space.sm },
  top: { top: 0 },
  bottom: { bottom: 0 },
});
