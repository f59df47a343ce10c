import { Pressable } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Omitted for a chip that is an action and has no state. */
  isSelected?: boolean;
  icon?: IconName;
}

export function Chip({ label, onPress, isSelected, icon }: ChipProps) {
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className={`min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-4 active:opacity-70 ${isSelected ? 'border-primary bg-primary' : 'border-border bg-surface'}`}
    >
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text variant="link" color={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
