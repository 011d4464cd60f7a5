import { useTranslation } from 'react-i18next';
import { EnabledPage } from '@/components/personal-page/enabled-page';
import {
  DisabledNotice,
  SuspendedNotice,
  UnverifiedNotice,
} from '@/components/personal-page/page-notices';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SkeletonBlock } from '@/components/ui/skeleton';
import { radii, sizes } from '@/constants/theme';
import { useMe } from '@/store/api/account';
import { usePersonalPage } from '@/store/api/personal-page';

const SKELETON = (
  <>
    <SkeletonBlock height={400} radius={radii.wallet} />
    <SkeletonBlock height={sizes.button} radius={radii.pill} />
    <SkeletonBlock height={sizes.touchTarget} radius={radii.pill} />
  </>
);

function PageContent() {
  const { t } = useTranslation();
  const { kycState, isSuspended } = useMe();
  const query = usePersonalPage();
  const page = query.data;

  if (isSuspended) return <SuspendedNotice />;
  if (kycState !== 'approved') return <UnverifiedNotice isPending={kycState === 'pending'} />;
  if (!page) return <QueryPlaceholder query={query} skeleton={SKELETON} />;
  return (
    <>
      <OfflineBanner
        query={query}
        message={page.isEnabled ? t('personalPage.offlineMessage') : undefined}
      />
      {page.isEnabled ? <EnabledPage page={page} /> : <DisabledNotice />}
    </>
  );
}

export function PersonalPageScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('personalPage.title')} />
      <ScreenScrollView>
        <PageContent />
      </ScreenScrollView>
    </Screen>
  );
}
