import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { ProductPhoto } from '@/store/api/catalog';
import { HeroPhoto } from './hero-photo';
import { clampZoom, getContainedSize, NO_ZOOM, scaleZoom } from './zoom';

const DOUBLE_TAP_SCALE = 2.5;
/** A swipe to the next photo must not count as a tap. */
const MAX_TAP_DISTANCE = 16;

interface ZoomablePhotoProps {
  photo: ProductPhoto;
  /** While true a drag pans the photo, so the pager must not scroll. False resets the zoom. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** A window-sized photo that a pinch or a double tap magnifies. */
export function ZoomablePhoto({ photo, isZoomed, onZoomChange }: ZoomablePhotoProps) {
  const { width, height } = useWindowDimensions();
  const viewport = { width, height };
  const [aspectRatio, setAspectRatio] = useState(1);
  const photoSize = getContainedSize(aspectRatio, viewport);
  const zoom = useSharedValue(NO_ZOOM);

  useEffect(() => {
    if (!isZoomed) zoom.set(withTiming(NO_ZOOM));
  }, [isZoomed, zoom]);

  const getScaledZoom = (factor: number, touchX: number, touchY: number) => {
    'worklet';
    const focalPoint = { x: touchX - width / 2, y: touchY - height / 2 };
    return clampZoom(scaleZoom(zoom.get(), factor, focalPoint), photoSize, viewport);
  };
  const pinch = Gesture.Pinch()
    .withTestId('photo-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(getScaledZoom(scaleChange, focalX, focalY));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, zoom.get().scale > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, photoSize, viewport));
    });
  const doubleTap = Gesture.Tap()
    .withTestId('photo-double-tap')
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      if (!isZoomed) zoom.set(withTiming(getScaledZoom(DOUBLE_TAP_SCALE, x, y)));
      scheduleOnRN(onZoomChange, !isZoomed);
    });
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  // The detector's view is not transformed, so touches arrive in the viewport's coordinates.
  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}
      touchAction={isZoomed ? 'none' : 'pan-x'}
    >
      <View style={[styles.viewport, viewport]}>
        <Animated.View style={zoomStyle}>
          <HeroPhoto
            photo={photo}
            contentFit="contain"
            style={viewport}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { overflow: 'hidden' } });
