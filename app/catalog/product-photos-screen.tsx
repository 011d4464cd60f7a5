import { PhotoViewer } from '@/components/catalog/detail/photo-viewer';
import type { ScreenProps } from '../navigation/routes';

export function ProductPhotosScreen({ route, navigation }: ScreenProps<'ProductPhotos'>) {
  const { photos, index } = route.params;
  return <PhotoViewer photos={photos} initialIndex={index} onClose={navigation.goBack} />;
}
