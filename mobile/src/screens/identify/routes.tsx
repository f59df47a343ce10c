import { Stack, Tab } from '@/navigation/navigators';

import { IdentifyScreen } from './camera/IdentifyScreen';
import { CropScreen } from './crop/CropScreen';
import { RecentScreen } from './recent/RecentScreen';
import { ResultScreen } from './result/ResultScreen';

export const identifyTab = <Tab.Screen name="Identify" component={IdentifyScreen} />;

export const identifyScreens = (
  <Stack.Group>
    {/* A swipe back would compete with dragging the photo. */}
    <Stack.Screen name="IdentifyCrop" component={CropScreen} options={{ gestureEnabled: false }} />
    <Stack.Screen name="IdentifyResult" component={ResultScreen} />
    <Stack.Screen name="IdentifyRecent" component={RecentScreen} />
  </Stack.Group>
);
