import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Button } from '@/components/controls/Button';
import { TextField } from '@/components/controls/TextField';
import { DiscardChangesDialog } from '@/components/dialogs/DiscardChangesDialog';
import { Notice } from '@/components/feedback/Notice';
import { BottomBar } from '@/components/layout/BottomBar';
import { LocationField } from '@/components/map/LocationField';
import { Text } from '@/components/Text';
import { createWaypoint, updateWaypoint } from '@/database/waypoints';
import type { Coordinates } from '@/domain/geo/geo';
import { toLocationInput } from '@/domain/geo/locationInput';
import { type WaypointFields, waypointFormSchema } from '@/domain/map/waypoint';
import { useWriteContext } from '@/hooks/log/useDatabase';
import { describeError } from '@/services/errorDescriptions';
import { showToast } from '@/services/toast';

/** Keeps the focused field and its error above the Save bar, which rides on the keyboard. */
const KEYBOARD_CLEARANCE = 120;

interface WaypointFormProps {
  /** Omitted for a new waypoint. */
  waypointId?: string;
  name: string;
  note: string;
  position: Coordinates | null;
  initialCenter: Coordinates | null;
}

export function WaypointForm({
  waypointId,
  name,
  note,
  position,
  initialCenter,
}: WaypointFormProps) {
  const navigation = useNavigation();
  const context = useWriteContext();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(waypointFormSchema),
    defaultValues: { name, note, location: toLocationInput(position) },
  });
  const saving = useMutation({
    async mutationFn(fields: WaypointFields): Promise<string> {
      if (!waypointId) return (await createWaypoint(context, fields)).id;
      await updateWaypoint(context, waypointId, fields);
      return waypointId;
    },
  });

  // This runs after the render that lifts the guard against leaving.
  const savedId = saving.data;
  useEffect(() => {
    if (!savedId) return;
    showToast('Waypoint saved');
    navigation.navigate('Tabs', { screen: 'Map', params: { waypointId: savedId } }, { pop: true });
  }, [savedId, navigation]);

  const submit = handleSubmit(
    (fields) => saving.mutate(fields),
    ({ name: nameError, note: noteError, location }) => {
      // The location field can be below the fold, and has no input for the form to focus.
      if (!nameError && !noteError && location?.message) showToast(location.message, 'error');
    },
  );

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: 16, padding: 16 }}
      >
        <Controller
          control={control}
          name="name"
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label="Name"
              placeholder="Reed bay, north jetty…"
              returnKeyType="done"
              autoFocus={!waypointId && position !== null}
              value={field.value}
              error={fieldState.error?.message}
              onChangeText={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="note"
          render={({ field, fieldState }) => (
            <TextField
              multiline
              ref={field.ref}
              label="Note"
              placeholder="Depth, structure, best tide (optional)"
              value={field.value}
              error={fieldState.error?.message}
              onChangeText={field.onChange}
            />
          )}
        />
        <View className="gap-1.5">
          <Text variant="link" color="text">
            Location
          </Text>
          <Controller
            control={control}
            name="location"
            render={({ field, fieldState }) => (
              <LocationField
                kind="waypoint"
                initialCenter={initialCenter}
                value={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
        </View>
      </KeyboardAwareScrollView>
      <BottomBar>
        {saving.isError && (
          <Notice tone="error" title="Not saved" message={describeError(saving.error).message} />
        )}
        <Button
          label="Save waypoint"
          isLoading={saving.isPending || saving.isSuccess}
          onPress={() => void submit()}
        />
      </BottomBar>
      <DiscardChangesDialog hasChanges={formState.isDirty && !saving.isSuccess} />
    </>
  );
}
