import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { DetailRow } from '@/components/layout/DetailRow';
import { useBottomPadding } from '@/components/layout/Screen';
import { Text } from '@/components/Text';
import { useIsShortScreen } from '@/hooks/useScreenSize';
import type { ScreenProps } from '@/navigation/routes';
import { useSettingsStore } from '@/stores/settingsStore';

import { BannerPage } from '../BannerPage';
import { AppleButton } from '../signIn/AppleButton';
import { useSignInCompletion } from '../signIn/useSignInCompletion';
import { LocationRow } from './LocationRow';
import { OnboardingBanner } from './OnboardingBanner';

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>) {
  const paddingBottom = useBottomPadding();
  const { completeSignIn, transferDialog } = useSignInCompletion();
  const isCompact = useIsShortScreen();
  const titleVariant = isCompact ? 'title' : 'display';
  return (
    <BannerPage>
      <OnboardingBanner />
      <View className={`gap-2.5 ${isCompact ? 'px-4' : 'px-6 pt-4'}`} style={{ paddingBottom }}>
        <Text variant={titleVariant} role="heading" className="mb-2">
          Know the fish.{'\n'}
          <Text variant={titleVariant} color="primary">
            Time the bite.
          </Text>
        </Text>
        <LocationRow />
        <DetailRow
          icon="camera"
          tint="secondary"
          title="Your camera"
          detail="Asked for when you first identify a fish"
        />
        <Button
          label="Continue with e-mail"
          icon="mail"
          className="mt-3"
          onPress={() => navigation.navigate('SignIn')}
        />
        <AppleButton onLogin={completeSignIn} />
        <View>
          <Button
            label="Continue as a guest"
            variant="link"
            onPress={() => useSettingsStore.setState({ hasCompletedOnboarding: true })}
          />
          <Text variant="caption" className="text-center">
            A guest’s catches stay on this phone.
          </Text>
        </View>
      </View>
      {transferDialog}
    </BannerPage>
  );
}
