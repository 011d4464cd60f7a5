import { StyleSheet } from 'react-native';
import { SkeletonBlock, SkeletonCards } from '@/components/ui/skeleton';
import { Row } from '@/components/ui/stack';
import { radii, sizes, spacing } from '@/constants/theme';

export function ProductListSkeleton() {
  return (
    <>
      <SkeletonBlock height={22} width="45%" />
      <SkeletonCards leadingSize={76} />
    </>
  );
}

export function CatalogSkeleton() {
  return (
    <>
      <SkeletonBlock height={22} width="55%" />
      <Row gap="md" style={styles.carousel}>
        {[0, 1, 2].map((index) => (
          <SkeletonBlock
            key={index}
            width={sizes.featuredCardWidth}
            height={sizes.featuredCardHeight}
            radius={radii.featured}
          />
        ))}
      </Row>
      <ProductListSkeleton />
    </>
  );
}

const styles = StyleSheet.create({
  carousel: { marginRight: -spacing.gutter, overflow: 'hidden' },
});
