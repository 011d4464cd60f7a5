import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/stack';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLocale } from '@/hooks/use-locale';
import { useServices } from '@/services/services';
import { useRecordGettingStartedAction } from '@/store/api/getting-started';
import type { PersonalPage } from '@/store/api/personal-page';
import { reportError } from '@/store/report-error';
import { copyText } from '@/utils/external-actions';
import { showToast } from '@/utils/toast';

export function PageActions({ page }: { page: PersonalPage }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const isOnline = useIsOnline();
  const { shareText } = useServices();
  const { mutate: recordAction } = useRecordGettingStartedAction();

  async function sharePage() {
    await shareText(t('personalPage.shareMessage', { url: page.url }));
    recordAction('share_page');
  }

  async function copyLink() {
    await copyText(page.url, t('common.linkCopied'));
    recordAction('share_page');
  }

  function openUrl(url: string) {
    if (!isOnline) return showToast({ tone: 'danger', title: t('errors.offline') });
    openBrowserAsync(`${url}?lang=${locale}`).catch(reportError);
  }

  return (
    <Column gap="sm">
      <Button
        icon="share-outline"
        label={t('personalPage.share')}
        onPress={() => sharePage().catch(reportError)}
      />
      <Row wrap>
        <Button
          variant="outline"
          icon="copy-outline"
          label={t('personalPage.copy')}
          accessibilityLabel={t('common.copyLink')}
          onPress={() => copyLink().catch(reportError)}
          style={styles.action}
        />
        <Button
          variant="outline"
          icon="open-outline"
          label={t('personalPage.open')}
          accessibilityLabel={t('personalPage.openLabel')}
          onPress={() => openUrl(page.url)}
          style={styles.action}
        />
        <Button
          variant="outline"
          icon="print-outline"
          label={t('personalPage.print')}
          accessibilityLabel={t('personalPage.printLabel')}
          onPress={() => openUrl(page.cardUrl)}
          style={styles.action}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, paddingHorizontal: spacing.md } });
