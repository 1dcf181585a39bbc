import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Gallery } from 'react-native-zoom-toolkit';
import { space } from '../../../core/theme';
import PhotoPage from './PhotoPage';

/** Swipe between photos; pinch or tap twice to zoom. Only the one in view and its neighbours are loaded. */
export default function PhotoPager({ photos, index, onShow }) {
  const gallery = useRef(null);
  const shown = useRef(index);
  const { width, height } = useWindowDimensions();
  const [area, setArea] = useState({ width, height });

  useEffect(() => {
    if (shown.current !== index) gallery.current.setIndex(index);
    shown.current = index;
  }, [index]);

  function follow(swipedTo) {
    if (swipedTo === shown.current || !photos[swipedTo]) return;
    shown.current = swipedTo;
    onShow(photos[swipedTo].id);
  }

  return (
    <GestureHandlerRootView style={styles.pager} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
      <Gallery
        ref={gallery}
        data={photos}
        initialIndex={index}
        keyExtractor={(photo) => photo.id}
        renderItem={(photo) => <PhotoPage photo={photo} area={area} />}
        windowSize={3}
        maxScale={5}
        gap={space.lg}
        tapOnEdgeToItem={false}
        onIndexChange={follow}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1, overflow: 'hidden' } });
