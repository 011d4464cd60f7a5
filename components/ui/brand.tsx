import { Image } from 'expo-image';
import { Row } from './stack';
import { Text } from './text';

const LOGO = require('@/assets/images/logo.png');
const INVERSE_LOGO = require('@/assets/images/logo-inverse.png');

interface BrandProps {
  /** For a photo or the primary colour. */
  isInverse?: boolean;
  hasName?: boolean;
  size?: number;
}

export function Brand({ isInverse, hasName = true, size = 32 }: BrandProps) {
  return (
    <Row accessible role="img" aria-label="Sacbé">
      <Image
        source={isInverse ? INVERSE_LOGO : LOGO}
        accessibilityLabel=""
        style={{ width: size, height: size }}
      />
      {hasName && (
        <Text variant="price" color={isInverse ? 'onPrimary' : 'text'} maxFontSizeMultiplier={1}>
          Sacbé
        </Text>
      )}
    </Row>
  );
}
