import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFieldContext } from '@/components/form/form-context';
import { FieldError } from '@/components/ui/field';
import { Column } from '@/components/ui/stack';
import { useServices } from '@/services/services';
import type { KycPhotoName } from '@/store/api/identity';
import { clearOpenPick, saveOpenPick } from './open-pick';
import { CameraDeniedSheet, PhotoSourceSheet } from './photo-sheets';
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

  async function pickFromSource(source: PhotoSource) {
    closeSheet();
    if (source === 'camera' && !(await requestCameraPermission())) {
      setOpenSheet('permission');
      return;
    }
    setPicking(true);
    saveOpenPick({ photoName, values: field.form.state.values });
    const result = await pickPhoto(source, photoName);
    clearOpenPick();
    setPicking(false);
    if (result.status === 'picked') field.handleChange(result.uri);
    else if (result.status === 'camera_denied') setOpenSheet('permission');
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
      <PhotoSourceSheet
        isOpen={openSheet === 'source'}
        photoName={photoName}
        onSelectSource={pickFromSource}
        onClose={closeSheet}
      />
      <CameraDeniedSheet
        isOpen={openSheet === 'permission'}
        onSelectSource={pickFromSource}
        onClose={closeSheet}
      />
    </Column>
  );
}
