import { createCatch } from '@/database/catchWrites';
import type { CatchFields } from '@/domain/catch/catch';
import { MINUTE_MS } from '@/domain/time/dateTime';

import { createFakeApi } from '../../dev/fakeApi/createFakeApi';
import { createCatchFields } from './catchFields';
import { createPhone, type Phone } from './syncPhone';

/** One account on the fake API with two phones. Phone A's clock is wrong by `clockErrorMs`. */
export async function createSyncAccount() {
  const time = { now: Date.parse('2027-05-11T14:00:00Z'), clockErrorMs: 0 };
  const clock = { now: () => time.now };
  const api = createFakeApi(clock);
  const { token, userId } = api.accounts.createTestLogin('free');
  const phoneA = await createPhone(api.transport, token, {
    now: () => time.now + time.clockErrorMs,
  });
  const phoneB = await createPhone(api.transport, token, clock);

  function advanceClock(durationMs = MINUTE_MS): void {
    time.now += durationMs;
  }

  async function syncPhones(...phones: Phone[]): Promise<void> {
    for (const phone of phones) await phone.synchronize();
  }

  /** A catch that both phones have. */
  async function createSharedCatch(fields: Partial<CatchFields> = {}) {
    const record = await createCatch(phoneA, createCatchFields(fields));
    await syncPhones(phoneA, phoneB);
    advanceClock();
    return record;
  }

  function failRequests(shouldFail: (request: Request) => boolean): void {
    api.setInterceptor((request, respond) =>
      shouldFail(request) ? Promise.reject(new TypeError('Network request failed')) : respond(),
    );
  }

  /** Runs `onReply` once, after the server has stored a push and before the phone has the reply. */
  function interceptPushReply(onReply: () => Promise<unknown>): void {
    api.setInterceptor(async (request, respond) => {
      const { catches, tombstones } = await request.clone().json();
      const response = await respond();
      if (catches.length + tombstones.length === 0) return response;
      api.setInterceptor(null);
      await onReply();
      return response;
    });
  }

  async function syncAndLoseReply(phone: Phone): Promise<void> {
    interceptPushReply(() => Promise.reject(new TypeError('Network request failed')));
    await phone.synchronize().catch(() => undefined);
  }

  return {
    api,
    time,
    serverLog: api.logbook.getLog(userId),
    phoneA,
    phoneB,
    advanceClock,
    syncPhones,
    createSharedCatch,
    failRequests,
    interceptPushReply,
    syncAndLoseReply,
  };
}

export async function listCatches(phone: Phone) {
  return (await phone.readRows()).catches;
}
