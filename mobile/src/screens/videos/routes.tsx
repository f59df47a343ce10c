import { COLORS_BY_SCHEME } from '@/constants/colors';
import { Stack, Tab } from '@/navigation/navigators';

import { VideoPlayerScreen } from './VideoPlayerScreen';
import { VideosScreen } from './VideosScreen';

export const videosTab = <Tab.Screen name="Videos" component={VideosScreen} />;

export const videoScreens = (
  <Stack.Screen
    name="VideoPlayer"
    component={VideoPlayerScreen}
    options={{
      animation: 'fade',
      contentStyle: { backgroundColor: COLORS_BY_SCHEME.dark.videoBackground },
    }}
  />
);
