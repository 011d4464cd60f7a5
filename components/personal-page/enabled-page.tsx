import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/hooks/use-is-online';
import { useRecordGettingStartedAction } from '@/store/api/getting-started';
import type { PersonalPage } from '@/store/api/personal-page';
import { PageActions } from './page-actions';
import { PageSettings } from './page-settings';
import { QrCard } from './qr-card';

export function EnabledPage({ page }: { page: PersonalPage }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate: recordAction } = useRecordGettingStartedAction();
  useEffect(() => {
    if (isOnline) recordAction('show_qr_card');
  }, [isOnline, recordAction]);

  return (
    <>
      <QrCard page={page} />
      <PageActions page={page} />
      <Text variant="caption" color="textSecondary" align="center">
        {t('personalPage.explanation')}
      </Text>
      <PageSettings page={page} />
    </>
  );
}
