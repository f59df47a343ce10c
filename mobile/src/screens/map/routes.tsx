import { Stack, Tab } from '@/navigation/navigators';

import { MapCreditsScreen } from './MapCreditsScreen';
import { MapScreen } from './MapScreen';
import { SavedAreasScreen } from './offline/SavedAreasScreen';
import { WaypointEditorScreen } from './WaypointEditorScreen';

export const mapTab = <Tab.Screen name="Map" component={MapScreen} />;

export const mapScreens = (
  <Stack.Group>
    <Stack.Screen name="WaypointEditor" component={WaypointEditorScreen} />
    <Stack.Screen name="MapCredits" component={MapCreditsScreen} />
    <Stack.Screen name="SavedAreas" component={SavedAreasScreen} />
  </Stack.Group>
);
