import { FlatList, Pressable, View } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { BottomSheet } from './BottomSheet';

export interface SheetOption {
  key: string;
  label: string;
  detail?: string;
}

interface OptionSheetProps<Option> {
  title: string;
  options: Option[];
  selectedKey?: string;
  onSelect: (option: Option) => void;
  onClose: () => void;
}

/** A choice of one option from a list of any length. Choosing closes the sheet. */
export function OptionSheet<Option extends SheetOption>({
  title,
  options,
  selectedKey,
  onSelect,
  onClose,
}: OptionSheetProps<Option>) {
  function renderOption({ item }: { item: Option }) {
    const isSelected = item.key === selectedKey;
    return (
      <Pressable
        role="radio"
        aria-label={item.label}
        aria-checked={isSelected}
        className={`min-h-[52px] flex-row items-center gap-3 rounded-control px-3 py-1.5 active:opacity-70 ${isSelected ? 'bg-primaryContainer' : ''}`}
        onPress={() => {
          onSelect(item);
          onClose();
        }}
      >
        <View className="flex-1">
          <Text variant="rowTitle" color={isSelected ? 'primary' : 'textStrong'}>
            {item.label}
          </Text>
        </View>
        {item.detail !== undefined && <Text variant="caption">{item.detail}</Text>}
        {isSelected && <Icon name="checkmark" />}
      </Pressable>
    );
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <FlatList
        role="radiogroup"
        aria-label={title}
        data={options}
        extraData={selectedKey}
        renderItem={renderOption}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: 8 }}
      />
    </BottomSheet>
  );
}
