import { Image } from 'expo-image';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors } from '@/constants/theme';
import { Icon } from './icon';

interface PhotoProps {
  photo: { cardUrl: string; placeholderHash: string } | null | undefined;
  /** Must give the photo its dimensions. */
  style: StyleProp<ViewStyle>;
}

/** The icon lies under the image, so a missing or failed photo needs no state that a list could recycle. */
export function Photo({ photo, style }: PhotoProps) {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Icon name="image-outline" size={24} color="inputBorder" />
      {photo && (
        <Image
          source={{ uri: photo.cardUrl }}
          recyclingKey={photo.cardUrl}
          placeholder={{ thumbhash: photo.placeholderHash }}
          placeholderContentFit="cover"
          contentFit="cover"
          transition={200}
          // The default skips the memory cache, so a recycled row would decode its photo again.
          cachePolicy="memory-disk"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.neutralTint,
  },
});
