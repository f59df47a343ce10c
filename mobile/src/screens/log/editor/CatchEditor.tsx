import { useRef, useState } from 'react';
import { Controller, type FieldErrors, useFormState } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { Button } from '@/components/controls/Button';
import { FieldError, TextField } from '@/components/controls/TextField';
import { DiscardChangesDialog } from '@/components/dialogs/DiscardChangesDialog';
import { Notice } from '@/components/feedback/Notice';
import { BottomBar } from '@/components/layout/BottomBar';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import type { Catch } from '@/domain/catch/catch';
import type { CatchFormValues } from '@/domain/catch/catchForm';
import { useUnits } from '@/hooks/useUnits';
import type { CatchEditorParams } from '@/navigation/routes';
import { describeError } from '@/services/errorDescriptions';

import { BaitField } from './BaitField';
import { CatchLocationField } from './CatchLocationField';
import { PhotoField } from './PhotoField';
import { PrivacyField } from './PrivacyField';
import { SizeFields } from './SizeFields';
import { SpeciesField } from './SpeciesField';
import { TimeField } from './TimeField';
import { type CatchFormProps, useCatchForm } from './useCatchForm';
import { useSaveCatch } from './useSaveCatch';

const GAP = 16;

function NotesField({ form }: CatchFormProps) {
  return (
    <Controller
      control={form.control}
      name="notes"
      render={({ field, fieldState }) => (
        <TextField
          multiline
          label="Notes"
          placeholder="Depth, retrieve, water colour…"
          value={field.value}
          onChangeText={field.onChange}
          error={fieldState.error?.message}
        />
      )}
    />
  );
}

/** Top to bottom, each with the names of its form values, which the error summary shows as they are. */
const SECTIONS = [
  { Section: PhotoField, names: ['photo'] },
  { Section: SpeciesField, names: ['species'] },
  { Section: SizeFields, names: ['length', 'weight'] },
  { Section: BaitField, names: ['bait'] },
  { Section: TimeField, names: ['time'] },
  { Section: CatchLocationField, names: ['location'] },
  { Section: NotesField, names: ['notes'] },
  { Section: PrivacyField, names: ['privacy'] },
];

interface CatchEditorProps {
  /** Null for a new catch. */
  original: Catch | null;
  params: CatchEditorParams;
}

export function CatchEditor({ original, params }: CatchEditorProps) {
  // Fixed on mount: a change of units from another phone must not reinterpret the typed sizes.
  const [units] = useState(useUnits());
  const form = useCatchForm(original, params, units);
  const { errors, isDirty, isSubmitting } = useFormState({ control: form.control });
  const invalidNames = SECTIONS.flatMap(({ names }) => names).filter((name) => name in errors);
  const saving = useSaveCatch(original);
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const sectionOffsetsRef = useRef<number[]>([]);

  function scrollToFirstError(newErrors: FieldErrors<CatchFormValues>) {
    const index = SECTIONS.findIndex(({ names }) => names.some((name) => name in newErrors));
    scrollViewRef.current?.scrollTo({ y: sectionOffsetsRef.current[index] - GAP });
  }

  function submitForm() {
    Keyboard.dismiss();
    void form.handleSubmit((draft) => saving.mutate(draft), scrollToFirstError)();
  }

  return (
    <Screen>
      <Header title={original ? 'Edit catch' : 'New catch'} />
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + GAP}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: GAP, padding: GAP }}
      >
        {SECTIONS.map(({ Section, names }, index) => (
          <View
            key={names[0]}
            onLayout={({ nativeEvent }) => {
              sectionOffsetsRef.current[index] = nativeEvent.layout.y;
            }}
          >
            <Section form={form} units={units} />
          </View>
        ))}
      </KeyboardAwareScrollView>
      <BottomBar onHeightChange={setFooterHeight}>
        {invalidNames.length > 0 && (
          <FieldError message={`Not saved yet. Check the ${invalidNames.join(', ')}.`} />
        )}
        {saving.isError && (
          <Notice tone="error" title="Not saved" message={describeError(saving.error).message} />
        )}
        <Button
          label="Save catch"
          isLoading={isSubmitting || saving.isPending || saving.isSuccess}
          onPress={submitForm}
        />
      </BottomBar>
      <DiscardChangesDialog hasChanges={isDirty && !saving.isSuccess} />
    </Screen>
  );
}
