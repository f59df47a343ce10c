import { shareAsync } from 'expo-sharing';

import { deviceShareSheet } from './shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({
  captureRef: async (_view, { format }) => `file:///cache/card.${format}`,
}));

test('the captured file is shared under its own type', async () => {
  await deviceShareSheet.shareView({});

  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/card.jpg',
    expect.objectContaining({ mimeType: 'image/jpeg', UTI: 'public.jpeg' }),
  );
});
