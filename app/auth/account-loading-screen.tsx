import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { SkeletonBlock, SkeletonCards } from '@/components/ui/skeleton';
import { Column } from '@/components/ui/stack';
import { radii, sizes, spacing } from '@/constants/theme';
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
              <Column style={styles.header}>
                <SkeletonBlock height={sizes.touchTarget} radius={radii.pill} />
              </Column>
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

const styles = StyleSheet.create({ header: { paddingTop: spacing.sm } });
