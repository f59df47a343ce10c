import { useState } from 'react';

import { CatchFallbackScreen } from '@/components/catch/CatchFallbackScreen';
import { useCatch } from '@/hooks/log/useCatches';
import type { ScreenProps } from '@/navigation/routes';

import { CatchEditor } from './CatchEditor';
import type { EditorParams } from './useCatchForm';

function ExistingCatchEditor({ catchId, params }: { catchId: string; params: EditorParams }) {
  const result = useCatch(catchId);
  // The form keeps the catch as first read, so that a change made by sync loses no typed text.
  const [original, setOriginal] = useState(params.suspendedForm?.original ?? null);
  if (!original && result.data) setOriginal(result.data);
  if (!original) return <CatchFallbackScreen result={result} />;
  return <CatchEditor original={original} isDeleted={result.data === null} params={params} />;
}

export function CatchEditorScreen({ route: { params = {} } }: ScreenProps<'CatchEditor'>) {
  return params.catchId === undefined ? (
    <CatchEditor original={null} isDeleted={false} params={params} />
  ) : (
    <ExistingCatchEditor catchId={params.catchId} params={params} />
  );
}
