import { Stack, Tab } from '@/navigation/navigators';

import { CatchListScreen } from './CatchListScreen';
import { CatchDetailScreen } from './detail/CatchDetailScreen';
import { CatchEditorScreen } from './editor/CatchEditorScreen';
import { LogScreen } from './LogScreen';

export const logTab = <Tab.Screen name="Log" component={LogScreen} />;

export const logScreens = (
  <Stack.Group>
    <Stack.Screen name="CatchEditor" component={CatchEditorScreen} />
    <Stack.Screen name="CatchList" component={CatchListScreen} />
    <Stack.Screen name="CatchDetail" component={CatchDetailScreen} />
  </Stack.Group>
);
