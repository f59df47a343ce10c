import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Platform, Pressable, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { BAR_RADIUS, shadows } from '@/constants/theme';
import type { TabRoutes } from '@/navigation/routes';

const TAB_ICONS = {
  Forecast: 'partly-sunny',
  Identify: 'camera',
  Log: 'fish',
  Map: 'map',
  Videos: 'play-circle',
} as const satisfies Record<keyof TabRoutes, string>;

/** The top of iOS's home indicator area is empty; Android's inset can be filled with buttons. */
const INSET_OVERLAP = Platform.OS === 'android' ? 0 : 12;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View
      role="tablist"
      className="flex-row rounded-t-bar bg-surface px-2 pt-1.5"
      style={[
        shadows.tabBar,
        { marginTop: -BAR_RADIUS, paddingBottom: Math.max(insets.bottom - INSET_OVERLAP, 6) },
      ]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const icon = TAB_ICONS[route.name as keyof TabRoutes];

        function selectTab() {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(route.name);
        }

        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={route.name}
            aria-selected={isSelected}
            onPress={selectTab}
            className="flex-1 items-center active:opacity-70"
          >
            <View
              className={`h-10 w-10 items-center justify-center overflow-hidden rounded-full ${isSelected ? 'bg-primary' : 'bg-surface'}`}
            >
              {isSelected ? (
                <Icon name={icon} size={22} color="onPrimary" />
              ) : (
                <Icon name={`${icon}-outline`} size={24} color="textMuted" />
              )}
            </View>
            <Text
              variant="label"
              font={isSelected ? 'heading' : 'label'}
              color={isSelected ? 'primary' : 'textMuted'}
              maxFontSizeMultiplier={1.1}
              numberOfLines={1}
            >
              {route.name}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
