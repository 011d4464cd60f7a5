import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { IconBadge } from '@/components/ui/icon-badge';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, spacing } from '@/constants/theme';
import type { KycPhotoName } from '@/store/api/identity';

const BADGES = {
  idPhoto: { icon: 'card', color: 'blue' },
  selfie: { icon: 'happy', color: 'pink' },
} as const;

interface PhotoTileProps {
  photoName: KycPhotoName;
  /** Empty until the partner picks a photo. */
  uri: string;
  isBusy: boolean;
  isInvalid: boolean;
  onPress: () => void;
}

export function PhotoTile({ photoName, uri, isBusy, isInvalid, onPress }: PhotoTileProps) {
  const { t } = useTranslation();
  const label = t(`identity.${photoName}.label`);
  const isFilled = uri !== '' && !isBusy;
  return (
    <Touchable
      aria-label={t(uri ? 'identity.retakePhoto' : 'identity.addPhoto', { label })}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[styles.tile, isFilled && styles.filled, isInvalid && styles.invalid]}
    >
      {isFilled ? (
        <>
          {/* An identity photo must not reach the image cache on disk. */}
          <Image
            source={{ uri }}
            cachePolicy="none"
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
          <Pill tone="primary" icon="camera" label={t('identity.retake')} />
        </>
      ) : (
        <>
          {isBusy ? (
            <ActivityIndicator aria-hidden color={colors.primary} />
          ) : (
            <IconBadge {...BADGES[photoName]} size={42} />
          )}
          <Text weight="semibold" align="center">
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 96,
    padding: spacing.sm,
    overflow: 'hidden',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  filled: {
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    borderStyle: 'solid',
    borderColor: colors.border,
  },
  invalid: { borderColor: colors.danger },
});
