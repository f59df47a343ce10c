import type { CatchFields } from '@/domain/catch/catch';

/** A red drum at Charleston Harbor on 11 May 2027 at 07:12 local time, unless overridden. */
export function createCatchFields(overrides: Partial<CatchFields> = {}): CatchFields {
  return {
    speciesId: 'sciaenops-ocellatus',
    speciesText: null,
    photoKey: null,
    lengthCm: null,
    weightKg: null,
    bait: null,
    lat: 32.7712,
    lon: -79.8946,
    caughtAt: Date.parse('2027-05-11T11:12:00Z'),
    notes: '',
    privacy: 'hidden',
    disposition: null,
    ...overrides,
  };
}
