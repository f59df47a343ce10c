import { Stack } from '@/navigation/navigators';

import { PersonalBestsScreen } from './PersonalBestsScreen';
import { ShareCatchScreen } from './share/ShareCatchScreen';
import { StatsScreen } from './StatsScreen';

export const statsScreens = (
  <Stack.Group>
    <Stack.Screen name="Stats" component={StatsScreen} />
    <Stack.Screen name="PersonalBests" component={PersonalBestsScreen} />
    <Stack.Screen name="ShareCatch" component={ShareCatchScreen} />
  </Stack.Group>
);
