import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '@/components/ui/button';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { KycPhotoName } from '@/store/api/identity';
import { reportError } from '@/store/report-error';
import type { PhotoSource } from './pick-photo';

interface PhotoSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  onSelectSource: (source: PhotoSource) => void;
}

export function PhotoSourceSheet({
  photoName,
  onSelectSource,
  ...sheet
}: PhotoSheetProps & { photoName: KycPhotoName }) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet} title={t(`identity.${photoName}.label`)}>
      <Text color="neutral">{t(`identity.${photoName}.instructions`)}</Text>
      <ListGroup>
        <ListRow
          icon="camera"
          title={t('identity.takePhoto')}
          onPress={() => onSelectSource('camera')}
        />
        <ListRow
          icon="images"
          badgeColor="pink"
          title={t('identity.choosePhoto')}
          onPress={() => onSelectSource('library')}
        />
      </ListGroup>
    </Sheet>
  );
}

export function CameraDeniedSheet({ onSelectSource, ...sheet }: PhotoSheetProps) {
  const { t } = useTranslation();

  function openSettings() {
    sheet.onClose();
    Linking.openSettings().catch(reportError);
  }

  return (
    <Sheet {...sheet} title={t('identity.cameraDeniedTitle')}>
      <Text variant="input" color="neutral">
        {t('identity.cameraDeniedMessage')}
      </Text>
      <Button icon="settings-outline" label={t('identity.openSettings')} onPress={openSettings} />
      <Button
        variant="outline"
        icon="images-outline"
        label={t('identity.choosePhoto')}
        onPress={() => onSelectSource('library')}
      />
    </Sheet>
  );
}
