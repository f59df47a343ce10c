import { type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { fonts } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

import { MAX_FONT_SCALE, Text } from '../Text';

/** Props that give a bare TextInput the app's font and colors. */
export function useInputProps(): TextInputProps {
  const colors = useColors();
  return {
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    placeholderTextColor: colors.textMuted,
    style: {
      fontFamily: fonts.regular,
      fontSize: 15,
      color: colors.textStrong,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
  };
}

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  /** A unit shown inside the field. */
  suffix?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, suffix, onFocus, onBlur, ...props }: TextFieldProps) {
  const inputProps = useInputProps();
  const [isFocused, setIsFocused] = useState(false);
  const borderClass = error ? 'border-error' : isFocused ? 'border-primary' : 'border-border';
  return (
    <View className="gap-1.5">
      <Text variant="link" color="text">
        {label}
      </Text>
      <View
        className={`flex-row items-center rounded-control border-[1.5px] bg-surface ${borderClass}`}
      >
        <TextInput
          {...inputProps}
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
          <Text color="textMuted" className="pr-3.5">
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
