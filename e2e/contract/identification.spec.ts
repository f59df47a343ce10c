import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { type ApiClient, getResponseData } from '../../mobile/src/services/api/client';
import { getDatasetPhoto } from '../support/app';
import { BASS_PHOTO } from '../support/identify';
import { createClient, testContract } from './backends';

function identifyBass(client: ApiClient, idempotencyKey: string) {
  const body = new FormData();
  body.append('photo', new Blob([readFileSync(getDatasetPhoto(BASS_PHOTO))]));
  return getResponseData(
    client.POST('/identify', { params: { header: { 'Idempotency-Key': idempotencyKey } }, body }),
  );
}

testContract('an identification is counted', async (backend) => {
  const client = await createClient(backend, 'free');

  const identification = await identifyBass(client, 'first');

  expect(identification).toMatchObject({
    status: 'done',
    failureReason: null,
    quota: { used: 1, limit: 3 },
  });
});

testContract('a repeated key returns the stored result and counts once', async (backend) => {
  const client = await createClient(backend, 'free');
  const original = await identifyBass(client, 'repeated');

  expect(await identifyBass(client, 'repeated')).toEqual(original);
});

testContract('an exhausted quota is refused', async (backend) => {
  const client = await createClient(backend, 'free_exhausted');

  await expect(identifyBass(client, 'first')).rejects.toMatchObject({
    code: 'quota_exhausted',
    status: 402,
  });
});

testContract('a guest cannot identify', async (backend) => {
  const client = await createClient(backend);

  await expect(identifyBass(client, 'first')).rejects.toMatchObject({
    code: 'unauthorized',
    status: 401,
  });
});
