import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/hooks/useTheme';

import { IconButton } from '../controls/IconButton';

/** The back button and actions of a screen that opens with a full-bleed photo. Render it last. */
export function PhotoHeader({ actions }: { actions?: ReactNode }) {
  const colors = useColors();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View className="absolute inset-x-0 top-0" pointerEvents="box-none">
      <View className="pointer-events-none" style={{ height: insets.top + 16 }}>
        <LinearGradient
          colors={[`${colors.mediaBackground}CC`, `${colors.mediaBackground}00`]}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View className="-mt-3 flex-row items-center gap-2 px-4" pointerEvents="box-none">
        <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
        <View className="pointer-events-none flex-1" />
        {actions}
      </View>
    </View>
  );
}
