import { CameraView } from 'expo-camera';
import { Image } from 'expo-image';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

// High enough to leave no trace in the final photo, at half the size of 1.
const ORIGINAL_QUALITY = 0.95;

/**
 * The live picture, with `guide` (`{source, landscape, opacity}`) laid faintly over it. `ref.takePicture()`
 * resolves with something that `files.keep` takes.
 */
export default function Viewfinder({ ref, area, torch, guide, onReady, onFailed }) {
  const camera = useRef(null);
  useImperativeHandle(ref, () => ({
    takePicture: async () => (await camera.current.takePictureAsync({ quality: ORIGINAL_QUALITY })).uri,
  }));

  // iOS crops each photo to the shape of the preview, so the preview has the sensor's shape.
  const width = Math.min(area.width, (area.height * 3) / 4);
  const frame = { width, height: (width * 4) / 3 };
  // The screen stays upright when the phone is turned, so a landscape guide is turned to meet it.
  const turned = { width: frame.height, height: frame.width, transform: [{ rotate: '90deg' }] };

  return (
    <View style={[styles.frame, frame]}>
      <CameraView
        ref={camera}
        style={StyleSheet.absoluteFill}
        facing="back"
        ratio="4:3"
        enableTorch={torch}
        responsiveOrientationWhenOrientationLocked
        onCameraReady={onReady}
        onMountError={onFailed}
      />
      {guide && (
        <Image
          testID="framing-guide"
          source={guide.source}
          cachePolicy="memory"
          contentFit="contain"
          style={[guide.landscape ? turned : frame, { opacity: guide.opacity }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
