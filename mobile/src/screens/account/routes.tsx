export type AccountRoutes = {
  Onboarding: undefined;
  SignIn: undefined;
  Profile: undefined;
  Paywall: undefined;
};

export const onboardingScreen = null;
export const accountScreens = null;
