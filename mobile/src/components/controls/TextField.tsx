import { type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { colors, fonts } from '@/constants/theme';

import { MAX_FONT_SCALE, Text } from '../Text';

/** Props that give a bare TextInput the app's type and colours. */
export const INPUT_PROPS = {
  maxFontSizeMultiplier: MAX_FONT_SCALE,
  placeholderTextColor: colors.secondary,
  style: {
    fontFamily: fonts.regular,
    fontSize: 15,
    color: colors.title,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
} as const;

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  /** A unit shown inside the field. */
  suffix?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, suffix, onFocus, onBlur, ...props }: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const borderClass = error ? 'border-error' : isFocused ? 'border-primary' : 'border-border';
  return (
    <View className="gap-1.5">
      <Text variant="link" color="body">
        {label}
      </Text>
      <View
        className={`flex-row items-center rounded-control border-[1.5px] bg-white ${borderClass}`}
      >
        <TextInput
          {...INPUT_PROPS}
          aria-label={label}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 px-3.5 py-3 ${props.multiline ? 'min-h-24' : 'min-h-12'}`}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {suffix !== undefined && (
          <Text color="secondary" className="pr-3.5">
            {suffix}
          </Text>
        )}
      </View>
      <FieldError message={error} />
    </View>
  );
}

export function FieldError({ message }: { message?: string }) {
  if (!message) return null;
  return (
    <Text variant="caption" color="errorText" role="alert">
      {message}
    </Text>
  );
}
