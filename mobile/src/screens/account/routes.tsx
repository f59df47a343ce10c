import { Stack } from '@/navigation/navigators';

import { DocumentScreen } from './documents/DocumentScreen';
import { OnboardingScreen } from './onboarding/OnboardingScreen';
import { PaywallScreen } from './paywall/PaywallScreen';
import { ProfileScreen } from './profile/ProfileScreen';
import { UnitsScreen } from './settings/UnitsScreen';
import { SignInScreen } from './signIn/SignInScreen';

export const onboardingScreen = <Stack.Screen name="Onboarding" component={OnboardingScreen} />;

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen
      name="Paywall"
      component={PaywallScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
    <Stack.Screen name="Units" component={UnitsScreen} />
    <Stack.Screen name="Document" component={DocumentScreen} />
  </Stack.Group>
);
