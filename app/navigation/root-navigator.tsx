import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useQuery } from '@tanstack/react-query';
import { type ComponentType, Fragment } from 'react';
import { colors } from '@/constants/theme';
import { meQueryOptions } from '@/store/api/account';
import { useSessionStore } from '@/store/session';
import { AccountLoadingScreen } from '../auth/account-loading-screen';
import { authScreens } from '../auth/screens';
import { catalogScreens } from '../catalog/screens';
import { leadScreens } from '../leads/screens';
import { notificationScreens } from '../notifications/screens';
import { identityScreens, onboardingScreens } from '../onboarding/screens';
import { payoutProfileScreens } from '../payout-profile/screens';
import { personalPageScreens } from '../personal-page/screens';
import { profileScreens } from '../profile/screens';
import { saleScreens } from '../sales/screens';
import { teamScreens } from '../team/screens';
import { walletScreens } from '../wallet/screens';
import type { RootParams, ScreenProps } from './routes';
import { SessionEffects } from './session-effects';
import { TabNavigator } from './tab-navigator';
import type { usePendingLink } from './use-pending-link';

type Screens = { [Name in keyof RootParams]?: ComponentType<ScreenProps<Name>> };

const Stack = createNativeStackNavigator<RootParams>();
const SCREEN_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.background } };

/** Each stage starts at its first screen. */
const SCREENS_BY_STAGE = {
  signedOut: authScreens,
  loading: { AccountLoading: AccountLoadingScreen },
  onboarding: onboardingScreens,
  ready: {
    Tabs: TabNavigator,
    ...catalogScreens,
    ...saleScreens,
    ...leadScreens,
    ...notificationScreens,
    ...walletScreens,
    ...teamScreens,
    ...identityScreens,
    ...profileScreens,
    ...payoutProfileScreens,
    ...personalPageScreens,
  },
} satisfies Record<string, Screens>;

function useStage(): keyof typeof SCREENS_BY_STAGE {
  const isSignedIn = useSessionStore((session) => session.tokens !== null);
  const { data: me } = useQuery({ ...meQueryOptions, enabled: isSignedIn });
  if (!isSignedIn) return 'signedOut';
  if (!me) return 'loading';
  return me.name && me.partnerType ? 'ready' : 'onboarding';
}

export function RootNavigator({ link }: { link: ReturnType<typeof usePendingLink> }) {
  const stage = useStage();
  return (
    <Stack.Navigator
      screenOptions={SCREEN_OPTIONS}
      screenLayout={({ route, children }) =>
        route.name === 'Tabs' ? (
          <>
            {children}
            <SessionEffects {...link} />
          </>
        ) : (
          // Opening another sale or lead from the same screen changes only the params, and must not
          // inherit the previous one's open sheet, typed note or scroll position.
          <Fragment key={JSON.stringify(route.params)}>{children}</Fragment>
        )
      }
    >
      {Object.entries(SCREENS_BY_STAGE[stage]).map(([name, component]) => (
        <Stack.Screen
          key={name}
          name={name as keyof RootParams}
          component={component as ComponentType}
        />
      ))}
    </Stack.Navigator>
  );
}
