import { captureRef } from 'react-native-view-shot';

import type { ShareSheet } from '@/services/types';

/** Downloads the picture. */
export const previewShareSheet: ShareSheet = {
  async shareView(view) {
    const link = document.createElement('a');
    link.href = await captureRef(view, { format: 'png', result: 'data-uri' });
    link.download = 'catch.png';
    link.click();
  },
};
