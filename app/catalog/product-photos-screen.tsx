import { useLayoutEffect } from 'react';
import { PhotoViewer } from '@/components/catalog/detail/photo-viewer';
import type { ScreenProps } from '../navigation/routes';

export function ProductPhotosScreen({ route, navigation }: ScreenProps<'ProductPhotos'>) {
  const { photos, index } = route.params;
  // From iOS 26 a swipe anywhere goes back, which would compete with panning a zoomed photo.
  useLayoutEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);
  return <PhotoViewer photos={photos} initialIndex={index} onClose={navigation.goBack} />;
}
