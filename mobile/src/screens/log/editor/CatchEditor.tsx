import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { Controller, type FieldErrors, useFormState, useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { DispositionPicker } from '@/components/catch/DispositionPicker';
import { Button } from '@/components/controls/Button';
import { FieldError, TextField } from '@/components/controls/TextField';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { DiscardChangesDialog } from '@/components/dialogs/DiscardChangesDialog';
import { Notice } from '@/components/feedback/Notice';
import { BottomBar } from '@/components/layout/BottomBar';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { getSnapshot } from '@/database/snapshots';
import type { Catch } from '@/domain/catch/catch';
import { type CatchDraft, type CatchFormValues, mayLoseWeather } from '@/domain/catch/catchForm';
import { useDatabase } from '@/hooks/log/useDatabase';
import { useServices } from '@/hooks/useServices';
import { useUnits } from '@/hooks/useUnits';
import { describeError } from '@/services/errorDescriptions';

import { BaitField } from './BaitField';
import { CatchLocationField } from './CatchLocationField';
import { FieldGroup } from './fieldParts';
import { PhotoField } from './PhotoField';
import { PrivacyField } from './PrivacyField';
import { SizeFields } from './SizeFields';
import { SpeciesField } from './SpeciesField';
import { TimeField } from './TimeField';
import { type CatchFormProps, type EditorParams, useCatchForm } from './useCatchForm';
import { usePhotoBackup } from './usePhotoBackup';
import { usePhotoPicking } from './usePhotoPicking';
import { useSaveCatch } from './useSaveCatch';

const GAP = 16;

function DispositionField({ form }: CatchFormProps) {
  return (
    <FieldGroup label="Kept or released">
      <Controller
        control={form.control}
        name="disposition"
        render={({ field }) => <DispositionPicker value={field.value} onChange={field.onChange} />}
      />
    </FieldGroup>
  );
}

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
  { Section: DispositionField, names: ['disposition'] },
  { Section: TimeField, names: ['time'] },
  { Section: CatchLocationField, names: ['location'] },
  { Section: NotesField, names: ['notes'] },
  { Section: PrivacyField, names: ['privacy'] },
];

interface CatchEditorProps {
  /** Null for a new catch. */
  original: Catch | null;
  /** The catch has been deleted, by sync, since the editor opened. */
  isDeleted: boolean;
  params: EditorParams;
}

export function CatchEditor({ original, isDeleted, params }: CatchEditorProps) {
  const { clock } = useServices();
  const database = useDatabase();
  const currentUnits = useUnits();
  // Fixed on mount: a change of units from another phone must not reinterpret the typed sizes.
  const [units] = useState(params.suspendedForm?.units ?? currentUnits);
  const form = useCatchForm(original, params, units);
  const { errors, isDirty, isSubmitting } = useFormState({ control: form.control });
  const invalidNames = SECTIONS.flatMap(({ names }) => names).filter((name) => name in errors);
  const picking = usePhotoPicking(form, params, { units, original });
  const photoWait = useMutation({ mutationFn: picking.waitForPhoto });
  const { photoKey } = useWatch({ control: form.control, name: 'photo' });
  const photoBackup = usePhotoBackup(photoKey);
  const saving = useSaveCatch(original, isDeleted, photoBackup);
  const [unconfirmedDraft, setUnconfirmedDraft] = useState<CatchDraft | null>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const sectionOffsetsRef = useRef<number[]>([]);
  const isPreparingPhoto = picking.pendingSource !== null;
  const hasChanges = isDirty || isPreparingPhoto || params.suspendedForm !== undefined;

  function scrollToFirstError(newErrors: FieldErrors<CatchFormValues>) {
    const index = SECTIONS.findIndex(({ names }) => names.some((name) => name in newErrors));
    scrollViewRef.current?.scrollTo({ y: sectionOffsetsRef.current[index] - GAP });
  }

  async function saveOrConfirm(draft: CatchDraft) {
    const snapshot = original && (await getSnapshot(database, original.id));
    if (snapshot && mayLoseWeather(snapshot, draft.fields, clock.now())) setUnconfirmedDraft(draft);
    else saving.mutateOnce(draft);
  }

  function submitForm() {
    Keyboard.dismiss();
    // A callback passed to `mutate` is not called if the angler leaves during the wait.
    photoWait.mutate(undefined, {
      onSuccess(isPhotoReady) {
        if (isPhotoReady) void form.handleSubmit(saveOrConfirm, scrollToFirstError)();
        else scrollViewRef.current?.scrollTo({ y: 0 });
      },
    });
  }

  function getSaveLabel(): string {
    if (photoWait.isPending && isPreparingPhoto) return 'Preparing photo…';
    return isDeleted ? 'Save as a new catch' : 'Save catch';
  }

  return (
    <Screen>
      <Header title={params.catchId === undefined ? 'New catch' : 'Edit catch'} />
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
            <Section form={form} units={units} picking={picking} catchId={params.catchId} />
          </View>
        ))}
      </KeyboardAwareScrollView>
      <BottomBar onHeightChange={setFooterHeight}>
        {invalidNames.length > 0 && (
          <FieldError message={`Not saved yet. Check the ${invalidNames.join(', ')}.`} />
        )}
        {isDeleted && (
          <Notice
            tone="caution"
            icon="trash"
            title="Deleted on another phone"
            message={
              photoKey !== null && photoBackup === null
                ? 'Its photo is gone. Save it again to keep your other entries.'
                : 'Save it again to keep your entries.'
            }
          />
        )}
        {saving.isError && (
          <Notice tone="error" title="Not saved" message={describeError(saving.error).message} />
        )}
        <Button
          label={getSaveLabel()}
          isLoading={photoWait.isPending || isSubmitting || saving.isPending || saving.isSuccess}
          onPress={submitForm}
        />
      </BottomBar>
      {unconfirmedDraft && (
        <ConfirmDialog
          isVisible
          isDestructive
          title="Replace the recorded weather?"
          message="It is for the old time and place, and Creel may have no weather for the new ones."
          confirmLabel="Save anyway"
          cancelLabel="Keep editing"
          onConfirm={() => {
            setUnconfirmedDraft(null);
            saving.mutateOnce(unconfirmedDraft);
          }}
          onCancel={() => setUnconfirmedDraft(null)}
        />
      )}
      <DiscardChangesDialog hasChanges={hasChanges && !saving.isSuccess} />
    </Screen>
  );
}
