import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export interface ShareSheet {
  /** Offers a picture of `view` to other apps. The picture is drawn afresh, so it has no EXIF. */
  shareView(view: View): Promise<void>;
}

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
