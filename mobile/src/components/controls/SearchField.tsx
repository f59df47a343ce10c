import { TextInput, View } from 'react-native';

import { Icon } from '../Icon';
import { IconButton } from './IconButton';
import { useInputProps } from './TextField';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  /** Both the placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChangeText, autoFocus }: SearchFieldProps) {
  const inputProps = useInputProps();
  return (
    <View className="flex-row items-center gap-2 rounded-control border border-border bg-surface pl-3.5">
      <Icon name="search" color="textMuted" />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        className="min-h-11 min-w-0 flex-1 py-2"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
