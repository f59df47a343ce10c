import { useState } from 'react';

import { useCatch } from '@/hooks/useCatches';
import type { ScreenProps } from '@/navigation/routes';

import { CatchFallbackScreen } from '../LogStates';
import type { CatchEditorParams } from '../routes';
import { CatchEditor } from './CatchEditor';

function ExistingCatchEditor({ catchId, params }: { catchId: string; params: CatchEditorParams }) {
  const result = useCatch(catchId);
  // The form keeps the catch as first read, so that a change made by sync loses no typed text.
  const [original, setOriginal] = useState(result.data);
  if (!original && result.data) setOriginal(result.data);
  if (!original) return <CatchFallbackScreen result={result} />;
  return <CatchEditor original={original} params={params} />;
}

export function CatchEditorScreen({ route: { params = {} } }: ScreenProps<'CatchEditor'>) {
  return params.catchId === undefined ? (
    <CatchEditor original={null} params={params} />
  ) : (
    <ExistingCatchEditor catchId={params.catchId} params={params} />
  );
}
