import type { Schemas } from '@/services/api/client';

import { FakeApiError, type FakeContext, type FakeRoutes } from './types';

type Identification = Schemas['Identification'];
type Result = Omit<Identification, 'id' | 'status' | 'quota'>;

const BASS_RESULT: Result = {
  matches: [
    { speciesId: 'micropterus-nigricans', confidence: 0.72 },
    { speciesId: 'micropterus-punctulatus', confidence: 0.14 },
    { speciesId: 'micropterus-dolomieu', confidence: 0.06 },
  ],
  likelyFamily: null,
  failureReason: null,
  qualityHint: null,
  isSample: false,
};

export function createFakeIdentification({ accounts }: FakeContext) {
  const storedResults = new Map<string, Omit<Identification, 'quota'>>();
  let result = BASS_RESULT;
  let lastPosition: { lat: unknown; lon: unknown } | undefined;

  const routes: FakeRoutes = {
    '/identify': {
      async post({ request }) {
        const account = accounts.authenticate(request);
        const form = (await request.formData()) as unknown as FormData;
        lastPosition = { lat: form.get('lat'), lon: form.get('lon') };
        const id = `${account.userId}/${request.headers.get('Idempotency-Key')}`;
        const storedResult = storedResults.get(id);
        // The server repeats a failed result only for the same bytes, which this fake does not read.
        if (storedResult?.status === 'done') return { ...storedResult, quota: account.quota };

        if (account.quota.used >= account.quota.limit)
          throw new FakeApiError(402, 'quota_exhausted');
        const status = result.failureReason === null ? 'done' : 'failed';
        if (status === 'done') account.quota.used += 1;
        storedResults.set(id, { ...result, id, status });
        return { ...result, id, status, quota: account.quota };
      },
    },
  };

  return {
    routes,
    /** Sets the outcome of later photos. */
    setResult(fields: Partial<Result>): void {
      result = { ...BASS_RESULT, ...fields };
    },
    getLastPosition: () => lastPosition,
  };
}
