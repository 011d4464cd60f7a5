import { Image, type ImageLoadEventData } from 'expo-image';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { ProductPhoto } from '@/store/api/catalog';

interface HeroPhotoProps {
  photo: ProductPhoto;
  contentFit: 'cover' | 'contain';
  /** Must give the photo its dimensions. */
  style: StyleProp<ViewStyle>;
  onLoad?: (event: ImageLoadEventData) => void;
}

/** Draws the hero size over the card size, which is cached and so shows offline or on a weak signal. */
export function HeroPhoto({ photo, contentFit, style, onLoad }: HeroPhotoProps) {
  const imageProps = {
    contentFit,
    onLoad,
    transition: 200,
    accessibilityLabel: '',
    style: StyleSheet.absoluteFill,
  };
  return (
    <View aria-hidden style={style}>
      <Image
        {...imageProps}
        source={{ uri: photo.cardUrl }}
        placeholder={{ thumbhash: photo.placeholderHash }}
        placeholderContentFit={contentFit}
      />
      <Image {...imageProps} source={{ uri: photo.heroUrl }} />
    </View>
  );
}
