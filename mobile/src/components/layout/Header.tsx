import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../controls/IconButton';
import { Text } from '../Text';
import { BrandGradient } from './BrandGradient';

interface HeaderProps {
  /** Text, or a control such as the forecast's location button. */
  title: ReactNode;
  /** A pushed screen has a back button; a tab has the profile button instead. */
  isTab?: boolean;
  /** Turns the back button into a close button, for the header of a modal. */
  onClose?: () => void;
  /** Controls at the right edge, before the profile button. */
  actions?: ReactNode;
  /** Content under the title row, inside the gradient. */
  children?: ReactNode;
}

export function Header({ title, isTab = false, onClose, actions, children }: HeaderProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View
      className="z-10 gap-2 overflow-hidden rounded-b-bar px-4 pb-3.5"
      style={{ paddingTop: insets.top + 4 }}
    >
      <BrandGradient />
      <View className="min-h-11 flex-row items-center gap-2">
        {!isTab && (
          <IconButton
            icon={onClose ? 'close' : 'chevron-back'}
            label={onClose ? 'Close' : 'Back'}
            variant="translucent"
            onPress={onClose ?? navigation.goBack}
          />
        )}
        <View className="flex-1 pl-1">
          {typeof title === 'string' ? (
            <Text
              variant={isTab ? 'title' : 'subtitle'}
              color="onBrand"
              role="heading"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {title}
            </Text>
          ) : (
            title
          )}
        </View>
        {actions}
        {isTab && (
          <IconButton
            icon="person"
            label="Profile"
            onPress={() => navigation.navigate('Profile')}
          />
        )}
      </View>
      {children}
    </View>
  );
}
