import { TextInput, View } from 'react-native';

import { Text } from '@/components/Text';
import { extractLoginCode, LOGIN_CODE_LENGTH } from '@/domain/account/signIn';

// iOS delivers no touches, and so no paste menu, to a view whose opacity is below 0.01.
const HIDDEN_INPUT_STYLE = { opacity: 0.02, color: 'transparent' };

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One invisible input lies over the digit boxes, so that paste and autofill fill them all. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps) {
  function getBoxClass(index: number): string {
    if (hasError) return 'border-error bg-errorContainer';
    if (index === code.length) return 'border-primary bg-surface';
    return index < code.length
      ? 'border-primaryContainer bg-surfaceTinted'
      : 'border-border bg-surface';
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: LOGIN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`h-14 flex-1 items-center justify-center rounded-control border-[1.5px] ${getBoxClass(index)}`}
          >
            <Text variant="title">{code[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Sign-in code"
        autoFocus
        autoComplete="one-time-code"
        caretHidden
        inputMode="numeric"
        value={code}
        onChangeText={(text) => onChange(extractLoginCode(text))}
        className="absolute inset-0"
        style={HIDDEN_INPUT_STYLE}
      />
    </View>
  );
}
