import { View } from 'react-native';

import { Icon } from '@/components/Icon';

/** Decorative: the row around it carries the role and the state. */
export function CheckMark({ isChecked }: { isChecked: boolean }) {
  return (
    <View
      className={`h-6 w-6 items-center justify-center rounded-full border-2 ${isChecked ? 'border-primary bg-primary' : 'border-iconMuted'}`}
    >
      {isChecked && <Icon name="checkmark" size={16} color="onPrimary" />}
    </View>
  );
}
