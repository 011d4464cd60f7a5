import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/empty-state';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { invalidateQueryRoots } from '@/store/query-client';

interface IdentityStatusProps extends Omit<ComponentProps<typeof EmptyState>, 'action'> {
  footer: ReactNode;
  children: ReactNode;
}

/** The layout that the pending, approved and rejected states share. */
export function IdentityStatus({ footer, children, ...summary }: IdentityStatusProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('identity.header')} />
      <ScreenScrollView onRefresh={() => invalidateQueryRoots('me')}>
        <OfflineBanner />
        <View style={styles.content}>
          <EmptyState {...summary} />
          {children}
        </View>
      </ScreenScrollView>
      <ScreenFooter>{footer}</ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { marginVertical: 'auto' } });
