import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen, screenContentStyle } from '@/components/ui/screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <View style={screenContentStyle}>
        <EmptyState
          icon="construct"
          color="orange"
          title={t('common.crashTitle')}
          message={t('common.crashMessage')}
          action={{ label: t('common.retry'), variant: 'primary', onPress: resetErrorBoundary }}
        />
      </View>
    </Screen>
  );
}
