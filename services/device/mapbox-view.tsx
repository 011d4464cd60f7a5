import Mapbox, { Camera, CircleLayer, MapView, ShapeSource } from '@rnmapbox/maps';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/constants/theme';
import type { MapViewProps } from '../services';

const LOAD_TIMEOUT_MS = 15_000;
/** `zoomEnabled={false}` leaves the first gesture on in Android and the second in iOS. */
const GESTURE_SETTINGS = { quickZoomEnabled: false, doubleTouchToZoomOutEnabled: false };
const MARKER_STYLE = {
  circleRadius: 9,
  circleColor: colors.primary,
  circleStrokeWidth: 3,
  circleStrokeColor: colors.onPrimary,
};

function MapboxView({ lat, lng, onError }: MapViewProps) {
  const coordinates = [lng, lat];
  const [isLoaded, setLoaded] = useState(false);

  // @rnmapbox/maps 10.3 never calls onMapLoadingError on Android, so a failure shows only as a timeout.
  useEffect(() => {
    if (isLoaded) return;
    const timer = setTimeout(onError, LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded, onError]);

  // Gestures are disabled one by one because the attribution control must stay tappable.
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      gestureSettings={GESTURE_SETTINGS}
      scaleBarEnabled={false}
      // Android clips a TextureView, but not a SurfaceView, to the card's rounded corners.
      surfaceView={false}
      onDidFinishLoadingMap={() => setLoaded(true)}
      onMapLoadingError={onError}
    >
      <Camera defaultSettings={{ centerCoordinate: coordinates, zoomLevel: 14 }} />
      <ShapeSource id="meeting-point" shape={{ type: 'Point', coordinates }}>
        <CircleLayer id="meeting-point-marker" style={MARKER_STYLE} />
      </ShapeSource>
    </MapView>
  );
}

function MapWithoutToken({ onError }: MapViewProps) {
  useEffect(() => onError(), [onError]);
  return null;
}

/** Mapbox crashes on Android without an access token, so the map then reports an error instead. */
export function createMapboxView(accessToken: string | undefined) {
  if (!accessToken) return MapWithoutToken;
  // On Android the telemetry setting creates a map, so it must follow the token.
  void Mapbox.setAccessToken(accessToken).then(() => Mapbox.setTelemetryEnabled(false));
  return MapboxView;
}
