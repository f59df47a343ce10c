import { type ApiClient, getResponseData, type Schemas } from '../api/client';
import type { FileStore } from '../types';
import { getCropPath, type IdentificationRecord } from './history';

export function requestIdentification(
  api: ApiClient,
  files: FileStore,
  record: IdentificationRecord,
): Promise<Schemas['Identification']> {
  const form = new FormData();
  form.append('photo', files.getUploadPart(getCropPath(record)));
  const { position } = record.photo;
  if (position) {
    // One decimal is about 11 km: enough to favor local species, too coarse to reveal a spot.
    form.append('lat', position.lat.toFixed(1));
    form.append('lon', position.lon.toFixed(1));
  }
  return getResponseData(
    api.POST('/identify', {
      params: { header: { 'Idempotency-Key': record.idempotencyKey } },
      // The generated type describes the parts; openapi-fetch sends FormData as it is.
      body: form as unknown as { photo: string },
    }),
  );
}
