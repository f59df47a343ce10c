import { useState } from 'react';
import { View } from 'react-native';

import { type Coordinates, formatCoordinates } from '@/domain/geo/geo';
import {
  type LocationInput,
  parseLocationInput,
  toLocationInput,
} from '@/domain/geo/locationInput';
import { useLatestCatch } from '@/hooks/log/useCatches';
import { usePosition } from '@/hooks/usePosition';

import { Button } from '../controls/Button';
import { TextField } from '../controls/TextField';
import { Notice } from '../feedback/Notice';

interface CoordinatesFieldProps {
  value: LocationInput;
  onChange: (value: LocationInput) => void;
  error?: string;
}

/** A typed position. It asks when the text seems to lack its W or S. */
export function CoordinatesField({ value, onChange, error }: CoordinatesFieldProps) {
  const { position: phonePosition } = usePosition();
  const { data: latestCatch = null } = useLatestCatch();
  // Fixed at the first keystroke, so that a half-typed position never becomes the reference.
  const [reference, setReference] = useState<Coordinates | null>(null);
  const question = value.problem?.question;

  function changeText(text: string) {
    const currentReference = reference ?? value.coordinates ?? phonePosition ?? latestCatch;
    setReference(currentReference);
    onChange(parseLocationInput(text, currentReference));
  }

  return (
    <View className="gap-2">
      <TextField
        label="Coordinates"
        placeholder="Latitude, longitude"
        value={value.text}
        error={question ? undefined : error}
        onChangeText={changeText}
        // iOS only; Android's numeric keypads lack the space and the letters N, S, E and W.
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        returnKeyType="done"
      />
      {question && (
        <Notice
          tone="caution"
          icon="compass"
          title="Check the hemisphere"
          message={value.problem?.message}
        >
          <Button
            isCompact
            label={`Use ${formatCoordinates(question.suggested)}`}
            onPress={() => onChange(toLocationInput(question.suggested))}
          />
          <Button
            isCompact
            variant="surface"
            label="Keep as typed"
            onPress={() => onChange({ text: value.text, coordinates: question.literal })}
          />
        </Notice>
      )}
    </View>
  );
}
