import type { Photo } from '@/domain/photo';
import { Stack, Tab } from '@/navigation/navigators';
import type { IdentificationAttempt } from '@/services/identification';

import { CropScreen } from './CropScreen';
import { IdentifyScreen } from './IdentifyScreen';
import { ResultScreen } from './ResultScreen';

export type IdentifyRoutes = {
  /** With `catchId`, the chosen match goes to that catch and not to a new one. */
  IdentifyCrop: { photo: Photo; catchId?: string };
  IdentifyResult: { attempt: IdentificationAttempt };
};

export const identifyTab = <Tab.Screen name="Identify" component={IdentifyScreen} />;

export const identifyScreens = (
  <Stack.Group>
    {/* A swipe back would compete with dragging the photo. */}
    <Stack.Screen name="IdentifyCrop" component={CropScreen} options={{ gestureEnabled: false }} />
    <Stack.Screen name="IdentifyResult" component={ResultScreen} />
  </Stack.Group>
);
