import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/icon-button';
import { Photo } from '@/components/ui/photo';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import type { ProductPhoto } from '@/store/api/catalog';
import { PhotoPager } from './photo-pager';
import { ZoomablePhoto } from './zoomable-photo';

interface PhotoViewerProps {
  photos: ProductPhoto[];
  initialIndex: number;
  onClose: () => void;
}

export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const bottom = useBottomInset();
  const isFocused = useIsFocused();
  const pagerRef = useRef<FlatList<ProductPhoto>>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [zoomedIndex, setZoomedIndex] = useState<number | null>(null);

  const showPhoto = (index: number) => {
    setZoomedIndex(null);
    pagerRef.current?.scrollToIndex({ index });
  };
  const describePhoto = (index: number) =>
    t('catalog.product.photo', { number: index + 1, total: photos.length });

  return (
    <View style={styles.viewer}>
      {isFocused && <StatusBar style="light" />}
      <PhotoPager
        ref={pagerRef}
        photos={photos}
        initialIndex={initialIndex}
        onIndexChange={setCurrentIndex}
        isScrollEnabled={zoomedIndex === null}
        renderPage={(photo, index) => (
          <ZoomablePhoto
            photo={photo}
            isZoomed={index === zoomedIndex}
            onZoomChange={(isZoomed) => setZoomedIndex(isZoomed ? index : null)}
          />
        )}
      />
      <Row justify="space-between" style={[styles.header, { top }]}>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        <Text weight="semibold" color="onPrimary" aria-live="polite" style={styles.counter}>
          {describePhoto(currentIndex)}
        </Text>
      </Row>
      {photos.length > 1 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={[styles.thumbnails, { bottom }]}
          contentContainerStyle={styles.thumbnailRow}
        >
          {photos.map((photo, index) => (
            <Touchable
              key={photo.id}
              aria-label={describePhoto(index)}
              onPress={() => showPhoto(index)}
              style={[styles.thumbnailFrame, index === currentIndex && styles.currentFrame]}
            >
              <Photo photo={photo} style={styles.thumbnail} />
            </Touchable>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.black },
  header: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    paddingTop: spacing.sm,
  },
  counter: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  thumbnails: { position: 'absolute', left: 0, right: 0 },
  thumbnailRow: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  thumbnailFrame: {
    padding: 2,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.card,
  },
  currentFrame: { borderColor: colors.onPrimary },
  thumbnail: { width: 56, height: 56, borderRadius: radii.input },
});
