import { useState } from 'react';

import { CatchFallbackScreen } from '@/components/catch/CatchFallbackScreen';
import { useCatch } from '@/hooks/log/useCatches';
import type { CatchEditorParams, ScreenProps } from '@/navigation/routes';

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
