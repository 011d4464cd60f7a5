import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Locale } from '@domain/locale';
import type { AuthParams } from '../auth/screens';
import type { CatalogParams } from '../catalog/screens';
import type { LeadParams } from '../leads/screens';
import type { NotificationParams } from '../notifications/screens';
import type { OnboardingParams } from '../onboarding/screens';
import type { PayoutProfileParams } from '../payout-profile/screens';
import type { PersonalPageParams } from '../personal-page/screens';
import type { ProfileParams } from '../profile/screens';
import type { SaleParams } from '../sales/screens';
import type { TeamParams } from '../team/screens';
import type { WalletParams } from '../wallet/screens';

/** Values that the sale form starts with. */
export interface SalePrefill {
  adults?: number;
  children?: number;
  /** The form moves to the first available date from this one. */
  date?: string;
  slot?: string;
  customerName?: string;
  customerPhone?: string;
  customerEmail?: string;
  customerLocale?: Locale;
  flightNumber?: string;
  pickupLocation?: string;
  notes?: string;
  leadId?: string;
}

export type TabParams = Record<'Catalog' | 'Sales' | 'Leads' | 'Wallet' | 'Profile', undefined>;

export type RootParams = {
  AccountLoading: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & AuthParams &
  CatalogParams &
  LeadParams &
  NotificationParams &
  OnboardingParams &
  PayoutProfileParams &
  PersonalPageParams &
  ProfileParams &
  SaleParams &
  TeamParams &
  WalletParams;

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the library's type
    interface RootParamList extends RootParams {}
  }
}
