import { View } from 'react-native';

import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { useColors } from '@/hooks/useTheme';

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
} as const;

export function AdPlaceholder() {
  const colors = useColors();
  return (
    <View style={[STYLE, { backgroundColor: colors.divider }]}>
      <Pill label="Ad" tint="surface" />
      <Text variant="caption">Banner 320 × 50</Text>
    </View>
  );
}
