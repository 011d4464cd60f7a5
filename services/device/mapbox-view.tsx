import Mapbox, { Camera, CircleLayer, MapView, ShapeSource } from '@rnmapbox/maps';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/constants/theme';
import type { MapViewProps } from '../services';

const MARKER_STYLE = {
  circleRadius: 9,
  circleColor: colors.primary,
  circleStrokeWidth: 3,
  circleStrokeColor: colors.onPrimary,
};

function MapboxView({ lat, lng, onError }: MapViewProps) {
  const coordinates = [lng, lat];
  // Gestures are disabled one by one because the attribution control must stay tappable.
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      surfaceView={false}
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
