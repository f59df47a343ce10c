import { Stack } from '@/navigation/navigators';

import { ExportScreen } from './ExportScreen';
import { ImportFileScreen } from './file/ImportFileScreen';
import { ImportScreen } from './ImportScreen';
import { ImportPhotosScreen } from './photos/ImportPhotosScreen';

export const transferScreens = (
  <Stack.Group>
    <Stack.Screen name="Import" component={ImportScreen} />
    <Stack.Screen name="ImportFile" component={ImportFileScreen} />
    <Stack.Screen name="ImportPhotos" component={ImportPhotosScreen} />
    <Stack.Screen name="Export" component={ExportScreen} />
  </Stack.Group>
);
