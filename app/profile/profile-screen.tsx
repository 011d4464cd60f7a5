import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { AccountBanners } from '@/components/profile/account-banners';
import { GettingPaidGroup } from '@/components/profile/getting-paid-group';
import { LanguageRow } from '@/components/profile/language-row';
import { ProfileCard } from '@/components/profile/profile-card';
import { SignOutRow } from '@/components/profile/sign-out-row';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { useMe } from '@/store/api/account';
import { invalidateQueryRoots } from '@/store/query-client';

export function ProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kycState } = useMe();
  return (
    <Screen>
      <TabHeader title={t('tabs.Profile')} />
      <ScreenScrollView onRefresh={() => invalidateQueryRoots('me', 'payout-profile', 'team')}>
        <OfflineBanner message={t('profile.offlineMessage')} />
        <ProfileCard onPress={() => navigation.navigate('EditProfile')} />
        <AccountBanners />
        <GettingPaidGroup />
        <ListGroup title={t('profile.selling')}>
          <ListRow
            icon="qr-code"
            badgeColor="pink"
            title={t('profile.personalPage')}
            onPress={() => navigation.navigate('PersonalPage')}
          />
          <ListRow
            icon="shield-checkmark"
            title={t('identity.header')}
            value={t(`identity.states.${kycState}`)}
            onPress={() => navigation.navigate('Identity')}
          />
        </ListGroup>
        <ListGroup title={t('profile.preferences')}>
          <ListRow
            icon="notifications"
            badgeColor="pink"
            title={t('profile.notifications')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <LanguageRow />
          <ListRow
            icon="help-buoy"
            badgeColor="green"
            title={t('help.title')}
            onPress={() => navigation.navigate('Help')}
          />
        </ListGroup>
        <ListGroup>
          <SignOutRow />
        </ListGroup>
        <Text variant="caption" color="textSecondary" align="center">
          {t('profile.version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
