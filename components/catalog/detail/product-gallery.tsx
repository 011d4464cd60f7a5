import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import type { Product } from '@/store/api/catalog';
import { CATEGORY_ICONS } from '../catalog-icons';
import { HeroPhoto } from './hero-photo';
import { PhotoPager } from './photo-pager';

const MAX_WINDOW_FRACTION = 0.42;
const STATUS_BAR_SCRIM = [colors.scrimLight, colors.transparent] as const;

/** Lower on a short phone, so that the name and the price stay in view. */
export function useGalleryHeight(): number {
  return Math.min(sizes.hero, useWindowDimensions().height * MAX_WINDOW_FRACTION);
}

interface ProductGalleryProps {
  product: Product;
  onOpen: (index: number) => void;
}

export function ProductGallery({ product: { photos, category }, onOpen }: ProductGalleryProps) {
  const { t } = useTranslation();
  const pageStyle = { width: useWindowDimensions().width, height: useGalleryHeight() };
  const [currentIndex, setCurrentIndex] = useState(0);

  return (
    <View>
      {photos.length === 0 ? (
        <View style={[styles.placeholder, pageStyle]}>
          <Icon name={CATEGORY_ICONS[category]} size={72} color="onPrimary" />
        </View>
      ) : (
        <PhotoPager
          photos={photos}
          onIndexChange={setCurrentIndex}
          renderPage={(photo, index) => (
            <Touchable
              aria-label={t('catalog.product.openPhoto', {
                number: index + 1,
                total: photos.length,
              })}
              onPress={() => onOpen(index)}
            >
              <HeroPhoto photo={photo} contentFit="cover" style={pageStyle} />
            </Touchable>
          )}
        />
      )}
      <LinearGradient colors={STATUS_BAR_SCRIM} style={styles.scrim} />
      {photos.length > 1 && (
        <Row aria-hidden gap="xs" style={styles.dots}>
          {photos.map(({ id }, index) => (
            <View key={id} style={[styles.dot, index === currentIndex && styles.currentDot]} />
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.primary },
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, height: 88, pointerEvents: 'none' },
  dots: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: radii.sheet + spacing.md,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.scrimLight,
    pointerEvents: 'none',
  },
  dot: {
    width: 7,
    height: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.onPrimary,
    opacity: 0.6,
  },
  currentDot: { width: 20, opacity: 1 },
});
