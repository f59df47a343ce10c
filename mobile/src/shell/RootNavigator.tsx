import { BAR_RADIUS } from '@/constants/theme';
import { Stack, Tab } from '@/navigation/navigators';
import { accountScreens, onboardingScreen } from '@/screens/account/routes';
import { forecastScreens, forecastTab } from '@/screens/forecast/routes';
import { identifyScreens, identifyTab } from '@/screens/identify/routes';
import { useSuspendedEditorRecovery } from '@/screens/log/editor/suspendedEditor';
import { logScreens, logTab } from '@/screens/log/routes';
import { mapScreens, mapTab } from '@/screens/map/routes';
import { speciesScreens } from '@/screens/species/routes';
import { statsScreens } from '@/screens/stats/routes';
import { transferScreens } from '@/screens/transfer/routes';
import { videoScreens, videosTab } from '@/screens/videos/routes';
import { useSettingsStore } from '@/stores/settingsStore';

import { TabBar } from './TabBar';

function Tabs() {
  useSuspendedEditorRecovery();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      // The tab bar overlaps this padding; a full-bleed tab extends into it, under the bar's corners.
      screenOptions={{
        headerShown: false,
        sceneStyle: { paddingBottom: BAR_RADIUS },
      }}
    >
      {forecastTab}
      {identifyTab}
      {logTab}
      {mapTab}
      {videosTab}
    </Tab.Navigator>
  );
}

export function RootNavigator() {
  const hasCompletedOnboarding = useSettingsStore((settings) => settings.hasCompletedOnboarding);
  return (
    <Stack.Navigator
      // iOS 26's full-screen back gesture would capture drags on charts and maps.
      screenOptions={{
        headerShown: false,
        fullScreenGestureEnabled: false,
      }}
    >
      {hasCompletedOnboarding ? <Stack.Screen name="Tabs" component={Tabs} /> : onboardingScreen}
      {accountScreens}
      {forecastScreens}
      {identifyScreens}
      {logScreens}
      {mapScreens}
      {speciesScreens}
      {statsScreens}
      {transferScreens}
      {videoScreens}
    </Stack.Navigator>
  );
}
