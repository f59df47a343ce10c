import { Stack } from '@/navigation/navigators';

import { SpeciesCompareScreen } from './SpeciesCompareScreen';
import { SpeciesDetailScreen } from './SpeciesDetailScreen';
import { SpeciesSearchScreen } from './SpeciesSearchScreen';

export const speciesScreens = (
  <Stack.Group>
    <Stack.Screen name="SpeciesDetail" component={SpeciesDetailScreen} />
    <Stack.Screen name="SpeciesCompare" component={SpeciesCompareScreen} />
    <Stack.Screen name="SpeciesSearch" component={SpeciesSearchScreen} />
  </Stack.Group>
);
