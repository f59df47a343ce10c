import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import type { ShareSheet } from '@/services/types';

export const deviceShareSheet: ShareSheet = {
  async shareView(view) {
    const uri = await captureRef(view, { format: 'jpg', quality: 0.92 });
    await shareAsync(uri, {
      mimeType: 'image/jpeg',
      UTI: 'public.jpeg',
      dialogTitle: 'Share catch',
    });
  },
};
