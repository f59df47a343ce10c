import { useState } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Button } from '@/components/controls/Button';
import { ThemedModal } from '@/components/dialogs/ThemedModal';
import { BottomBar } from '@/components/layout/BottomBar';
import { Card, SectionTitle } from '@/components/layout/Card';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { LocationField } from '@/components/map/LocationField';
import type { Coordinates } from '@/domain/geo/geo';
import { locationInputSchema, toLocationInput } from '@/domain/geo/locationInput';

/** Keeps the focused field clear of the bottom bar above the keyboard. */
const KEYBOARD_OFFSET = 100;

interface SpotPickerProps {
  /** What the spot is for, such as a place name. */
  subject: string;
  /** How many records get the spot, such as "12 rows". */
  detail: string;
  value: Coordinates | null;
  /** Where the map starts while there is no `value`. */
  initialCenter: Coordinates | null;
  onSelect: (position: Coordinates) => void;
  onClose: () => void;
}

/** Open while it is mounted. */
export function SpotPicker(props: SpotPickerProps) {
  const { subject, detail, value, initialCenter, onSelect, onClose } = props;
  const [input, setInput] = useState(toLocationInput(value));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = locationInputSchema.safeParse(input);

  function submitSpot() {
    setIsSubmitted(true);
    if (result.success) onSelect(result.data);
  }

  return (
    <ThemedModal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      onRequestClose={onClose}
    >
      <Screen>
        <Header title="Choose spot" onClose={onClose} />
        <KeyboardAwareScrollView
          keyboardShouldPersistTaps="handled"
          bottomOffset={KEYBOARD_OFFSET}
          contentContainerStyle={{ padding: 16 }}
        >
          <Card>
            <SectionTitle title={subject} detail={detail} />
            <LocationField
              value={input}
              initialCenter={initialCenter}
              error={isSubmitted ? result.error?.issues[0].message : undefined}
              onChange={setInput}
            />
          </Card>
        </KeyboardAwareScrollView>
        <BottomBar>
          <Button label={`Use for ${detail}`} icon="checkmark" onPress={submitSpot} />
        </BottomBar>
      </Screen>
    </ThemedModal>
  );
}
