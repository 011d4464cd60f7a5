import type { ReactElement, Ref } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import type { ProductPhoto } from '@/store/api/catalog';

interface PhotoPagerProps {
  photos: ProductPhoto[];
  initialIndex?: number;
  isScrollEnabled?: boolean;
  /** The page must be as wide as the window. */
  renderPage: (photo: ProductPhoto, index: number) => ReactElement;
  onIndexChange: (index: number) => void;
  ref?: Ref<FlatList<ProductPhoto>>;
}

export function PhotoPager({
  photos,
  initialIndex,
  isScrollEnabled = true,
  renderPage,
  onIndexChange,
  ref,
}: PhotoPagerProps) {
  const { width } = useWindowDimensions();
  return (
    <FlatList
      ref={ref}
      horizontal
      pagingEnabled
      scrollEnabled={isScrollEnabled}
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      data={photos}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_photos, index) => ({ index, length: width, offset: width * index })}
      renderItem={({ item, index }) => renderPage(item, index)}
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => {
        // The offset passes both ends while the list bounces.
        const index = Math.round(nativeEvent.contentOffset.x / width);
        onIndexChange(Math.min(Math.max(index, 0), photos.length - 1));
      }}
    />
  );
}
