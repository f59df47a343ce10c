import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { Catch } from '@/domain/catch/catch';
import {
  type CatchDraft,
  type CatchFormContext,
  type CatchFormValues,
  createCatchSchema,
  toCatchFormValues,
} from '@/domain/catch/catchForm';
import { toLengthInput } from '@/domain/catch/measurementInput';
import type { Units } from '@/domain/units/units';
import { useServices } from '@/hooks/useServices';
import type { StackRoutes } from '@/navigation/routes';

export type CatchForm = UseFormReturn<CatchFormValues, unknown, CatchDraft>;
export type EditorParams = NonNullable<StackRoutes['CatchEditor']>;

export interface CatchFormProps {
  form: CatchForm;
}

function getDefaultValues(context: CatchFormContext, params: EditorParams): CatchFormValues {
  if (params.suspendedForm) return params.suspendedForm.values;
  const values = toCatchFormValues(context);
  const { speciesId = null, speciesText = null, initialFields } = params;
  if (speciesId || speciesText || params.isUnidentified)
    values.species = { speciesId, speciesText };
  if (!context.original) values.photo.newPhoto = params.photo ?? null;
  if (initialFields) {
    values.length = toLengthInput(initialFields.lengthCm, context.units);
    values.bait = initialFields.bait ?? '';
    values.disposition = initialFields.disposition;
  }
  return values;
}

export function useCatchForm(
  original: Catch | null,
  params: EditorParams,
  units: Units,
): CatchForm {
  const { clock } = useServices();
  const getContext = (): CatchFormContext => ({
    units,
    original,
    now: clock.now(),
  });
  return useForm<CatchFormValues, unknown, CatchDraft>({
    // Read once, on mount.
    defaultValues: getDefaultValues(getContext(), params),
    resolver: (values, context, options) =>
      zodResolver(createCatchSchema(values, getContext()))(values, context, options),
    // The editor scrolls to the first error, which may be in a field without a text input.
    shouldFocusError: false,
  });
}

/** Sets the values that change together with the photo. */
export function setPhotoValues(
  form: CatchForm,
  { photo, time, location }: Pick<CatchFormValues, 'photo' | 'time' | 'location'>,
): void {
  form.setValue('time', time, { shouldDirty: true });
  form.setValue('location', location, { shouldDirty: true });
  form.setValue('photo', photo, { shouldDirty: true });
  if (form.formState.isSubmitted) void form.trigger(['photo', 'time', 'location']);
}
