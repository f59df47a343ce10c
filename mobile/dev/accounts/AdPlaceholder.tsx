import { View } from 'react-native';

import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { colors } from '@/constants/theme';

// Inline styles, because Tailwind does not scan dev/.
const STYLE = {
  height: 50,
  marginHorizontal: 16,
  marginVertical: 8,
  paddingHorizontal: 14,
  flexDirection: 'row',
  alignItems: 'center',
  gap: 8,
  borderRadius: 12,
  backgroundColor: colors.divider,
} as const;

export function AdPlaceholder() {
  return (
    <View style={STYLE}>
      <Pill label="Ad" tint="white" />
      <Text variant="caption">Banner 320 × 50</Text>
    </View>
  );
}
