import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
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
import {
  getChangedFields,
  type Waypoint,
  type WaypointFields,
  waypointFormSchema,
} from '@/domain/map/waypoint';
import { useWriteContext } from '@/hooks/log/useDatabase';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { describeError } from '@/services/errorDescriptions';
import { showToast } from '@/services/toast';

/** Keeps the focused field and its error above the Save bar, which moves with the keyboard. */
const KEYBOARD_CLEARANCE = 120;

interface WaypointFormProps {
  /** Undefined for a new waypoint, and once the edited one has been deleted on another phone. */
  waypoint: Waypoint | undefined;
  /** The position of a new waypoint. */
  position: Coordinates | null;
}

export function WaypointForm({ waypoint, position }: WaypointFormProps) {
  const navigation = useNavigation();
  const context = useWriteContext();
  const [initialWaypoint] = useState(waypoint);
  const isDeleted = initialWaypoint !== undefined && waypoint === undefined;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(waypointFormSchema),
    defaultValues: {
      name: waypoint?.name ?? '',
      note: waypoint?.note ?? '',
      location: toLocationInput(waypoint ?? position),
    },
  });
  const saving = useExclusiveMutation({
    async mutationFn(fields: WaypointFields): Promise<string> {
      if (!initialWaypoint || isDeleted) return (await createWaypoint(context, fields)).id;
      await updateWaypoint(context, initialWaypoint.id, getChangedFields(initialWaypoint, fields));
      return initialWaypoint.id;
    },
  });

  // This runs after the render that disables DiscardChangesDialog.
  const savedId = saving.data;
  useEffect(() => {
    if (!savedId) return;
    showToast('Waypoint saved');
    navigation.navigate('Tabs', { screen: 'Map', params: { waypointId: savedId } }, { pop: true });
  }, [savedId, navigation]);

  const submit = handleSubmit(
    (fields) => saving.mutateOnce(fields),
    ({ name: nameError, note: noteError, location }) => {
      // The location field can be scrolled out of view, and has no input for the form to focus.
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
              autoFocus={!initialWaypoint && position !== null}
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
                value={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
        </View>
      </KeyboardAwareScrollView>
      <BottomBar>
        {isDeleted && (
          <Notice
            tone="caution"
            title="Deleted on another device"
            message="Saving adds this waypoint again."
          />
        )}
        {saving.isError && !isDeleted && (
          <Notice tone="error" title="Not saved" message={describeError(saving.error).message} />
        )}
        <Button
          label="Save waypoint"
          isLoading={saving.isPending || saving.isSuccess}
          onPress={() => submit()}
        />
      </BottomBar>
      <DiscardChangesDialog hasChanges={formState.isDirty && !saving.isSuccess} />
    </>
  );
}
