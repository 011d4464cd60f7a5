import { AboutYouScreen } from './about-you-screen';
import { IdentityScreen } from './identity-screen';
import { PartnerTypeScreen } from './partner-type-screen';

export type OnboardingParams = {
  AboutYou: undefined;
  /** `zone` is empty when there was none to choose. */
  PartnerType: { name: string; zone: string };
  Identity: { isOnboarding?: boolean } | undefined;
};

export const onboardingScreens = { AboutYou: AboutYouScreen, PartnerType: PartnerTypeScreen };

export const identityScreens = { Identity: IdentityScreen };
