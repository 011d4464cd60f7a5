import { useTranslation } from 'react-i18next';
import { NOTIFICATION_KINDS } from '@domain/notification';
import {
  NOTIFICATION_GROUPS,
  NOTIFICATION_STYLES,
} from '@/components/notifications/notification-styles';
import { ListGroup } from '@/components/ui/list-row';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SkeletonCards } from '@/components/ui/skeleton';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { radii } from '@/constants/theme';
import { useNotificationSettings, useSaveNotificationSetting } from '@/store/api/notifications';

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const { query, settings } = useNotificationSettings();
  const saveSetting = useSaveNotificationSetting();

  return (
    <Screen>
      <ScreenHeader title={t('notifications.settingsTitle')} />
      <ScreenScrollView>
        {settings ? (
          <>
            <OfflineBanner query={query} />
            <Text color="textSecondary">{t('notifications.settingsMessage')}</Text>
            {NOTIFICATION_GROUPS.map((group) => (
              <ListGroup key={group} title={t(`notifications.groups.${group}`)}>
                {NOTIFICATION_KINDS.filter((kind) => NOTIFICATION_STYLES[kind].group === group).map(
                  (kind) => (
                    <SwitchRow
                      key={kind}
                      title={t(`notifications.kinds.${kind}`)}
                      icon={NOTIFICATION_STYLES[kind].icon}
                      badgeColor={NOTIFICATION_STYLES[kind].color}
                      isOn={settings[kind]}
                      onChange={(isPushEnabled) => saveSetting.mutate({ kind, isPushEnabled })}
                    />
                  ),
                )}
              </ListGroup>
            ))}
          </>
        ) : (
          <QueryPlaceholder
            query={query}
            skeleton={<SkeletonCards count={7} leadingSize={32} leadingRadius={radii.pill} />}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
