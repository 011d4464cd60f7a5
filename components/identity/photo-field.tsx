import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useFieldContext } from '@/components/form/form-context';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { FieldError } from '@/components/ui/field';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useServices } from '@/services/services';
import type { KycPhotoName } from '@/store/api/identity';
import { PhotoTile } from './photo-tile';
import { type PhotoSource, pickPhoto } from './pick-photo';

/** Bound to the enclosing `form.AppField`. A failed pick keeps the previous photo. */
export function PhotoField({ photoName }: { photoName: KycPhotoName }) {
  const { t } = useTranslation();
  const { requestCameraPermission } = useServices();
  const field = useFieldContext<string>();
  const [openSheet, setOpenSheet] = useState<'source' | 'permission' | null>(null);
  const [isPicking, setPicking] = useState(false);
  const error: string | undefined = field.state.meta.errors[0];
  const closeSheet = () => setOpenSheet(null);
  const showError = (message: string) => field.setErrorMap({ onSubmit: message });

  async function pickFrom(source: PhotoSource) {
    closeSheet();
    if (source === 'camera' && !(await requestCameraPermission())) {
      setOpenSheet('permission');
      return;
    }
    setPicking(true);
    const result = await pickPhoto(source, photoName);
    setPicking(false);
    if (result.status === 'picked') field.handleChange(result.uri);
    else if (result.status === 'camera_failed') showError(t('identity.cameraFailed'));
    else if (result.status === 'invalid_image') showError(t('fieldErrors.invalid_image'));
  }

  return (
    <Column fill gap="xs">
      <PhotoTile
        photoName={photoName}
        uri={field.state.value}
        isBusy={isPicking}
        isInvalid={error !== undefined}
        onPress={() => setOpenSheet('source')}
      />
      <FieldError error={error} />
      <Sheet
        isOpen={openSheet === 'source'}
        title={t(`identity.${photoName}.label`)}
        onClose={closeSheet}
      >
        <Text color="neutral">{t(`identity.${photoName}.instructions`)}</Text>
        <ListGroup>
          <ListRow
            icon="camera"
            title={t('identity.takePhoto')}
            onPress={() => pickFrom('camera')}
          />
          <ListRow
            icon="images"
            badgeColor="pink"
            title={t('identity.choosePhoto')}
            onPress={() => pickFrom('library')}
          />
        </ListGroup>
      </Sheet>
      <ConfirmSheet
        isOpen={openSheet === 'permission'}
        title={t('identity.cameraDeniedTitle')}
        message={t('identity.cameraDeniedMessage')}
        confirmLabel={t('identity.openSettings')}
        onClose={closeSheet}
        onConfirm={() => {
          closeSheet();
          void Linking.openSettings();
        }}
      />
    </Column>
  );
}
