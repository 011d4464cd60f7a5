export type OnboardingParams = { Identity: { isOnboarding?: boolean } | undefined };

export const onboardingScreens = {};

export const identityScreens = {};
