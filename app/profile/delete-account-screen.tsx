import { useTranslation } from 'react-i18next';
import { DeleteAccountButton } from '@/components/profile/delete-account-button';
import { DeletionBlockerList } from '@/components/profile/deletion-blocker-list';
import { Button } from '@/components/ui/button';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { PageTitle } from '@/components/ui/page-title';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SkeletonCards } from '@/components/ui/skeleton';
import { useOpenPage } from '@/hooks/use-open-page';
import { useDeletionBlockers } from '@/store/api/account-deletion';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const openPage = useOpenPage();
  const query = useDeletionBlockers();
  const blockers = query.data;
  const isBlocked = Object.values(blockers ?? {}).some((value) => value > 0);

  return (
    <Screen>
      <ScreenHeader title={t('accountDeletion.title')} />
      <ScreenScrollView onRefresh={query.refetch}>
        {blockers ? (
          <>
            <OfflineBanner query={query} />
            <PageTitle
              title={t(isBlocked ? 'accountDeletion.blockedTitle' : 'accountDeletion.readyTitle')}
              subtitle={t(
                isBlocked ? 'accountDeletion.blockedMessage' : 'accountDeletion.readyMessage',
              )}
            />
            {isBlocked && <DeletionBlockerList blockers={blockers} />}
            <ListGroup>
              <ListRow
                icon="trash"
                badgeColor="orange"
                title={t('accountDeletion.erasedTitle')}
                subtitle={t('accountDeletion.erased')}
              />
              <ListRow
                icon="archive"
                title={t('accountDeletion.keptTitle')}
                subtitle={t('accountDeletion.kept')}
              />
            </ListGroup>
            <Button
              variant="text"
              label={t('accountDeletion.learnMore')}
              onPress={() => openPage('/delete-account')}
            />
          </>
        ) : (
          <QueryPlaceholder query={query} skeleton={<SkeletonCards count={3} leadingSize={32} />} />
        )}
      </ScreenScrollView>
      {blockers && (
        <ScreenFooter>
          <DeleteAccountButton isDisabled={isBlocked} />
        </ScreenFooter>
      )}
    </Screen>
  );
}
