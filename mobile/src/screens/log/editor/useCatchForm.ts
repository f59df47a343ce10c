import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { Catch, CatchSpecies } from '@/domain/catch/catch';
import {
  type CatchDraft,
  type CatchFormValues,
  createCatchSchema,
  toCatchFormValues,
} from '@/domain/catch/catchForm';
import type { Units } from '@/domain/units/units';
import { useServices } from '@/hooks/useServices';
import type { CatchEditorParams } from '@/navigation/routes';

export type CatchForm = UseFormReturn<CatchFormValues, unknown, CatchDraft>;

export interface CatchFormProps {
  form: CatchForm;
}

function getParamSpecies(params: CatchEditorParams): CatchSpecies | null {
  if (params.speciesId) return { speciesId: params.speciesId, speciesText: null };
  if (params.isUnidentified) return { speciesId: null, speciesText: null };
  return params.speciesText ? { speciesId: null, speciesText: params.speciesText } : null;
}

export function useCatchForm(
  original: Catch | null,
  params: CatchEditorParams,
  units: Units,
): CatchForm {
  const { clock } = useServices();
  const getContext = () => ({ units, original, now: clock.now() });
  const initial = toCatchFormValues(getContext());
  return useForm<CatchFormValues, unknown, CatchDraft>({
    // Read once, on mount.
    defaultValues: {
      ...initial,
      species: getParamSpecies(params) ?? initial.species,
      photo: original ? initial.photo : { photoKey: null, newPhoto: params.photo ?? null },
    },
    resolver: (values, context, options) =>
      zodResolver(createCatchSchema(values, getContext()))(values, context, options),
    // The editor scrolls to the first error, which may be in a field without a text input.
    shouldFocusError: false,
  });
}
