import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { SkeletonBlock, SkeletonCards } from '@/components/ui/skeleton';
import { meQueryOptions, useSignOut } from '@/store/api/account';

/** Shown between sign-in and the first answer to GET /me. */
export function AccountLoadingScreen() {
  const { t } = useTranslation();
  const query = useQuery(meQueryOptions);
  const signOut = useSignOut();
  return (
    <Screen>
      <ScreenScrollView>
        <QueryPlaceholder
          query={query}
          skeleton={
            <>
              <SkeletonBlock height={48} />
              <SkeletonCards />
            </>
          }
        />
        {query.fetchStatus !== 'fetching' && (
          <Button variant="text" label={t('common.signOut')} onPress={signOut.mutate} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
