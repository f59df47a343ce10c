import { fireEvent, screen } from '@testing-library/react-native';

import { getLatestCatch } from '@/database/catchQueries';
import { createCatch } from '@/database/catchWrites';
import { getOwnerDatabase } from '@/database/database';
import type { WriteContext } from '@/database/writeContext';
import type { Catch, CatchFields } from '@/domain/catch/catch';
import { getOwnerId, saveSession } from '@/stores/sessionStore';

import { createCatchFields } from './catchFields';
import { createTestServices, type TestServices } from './createTestServices';
import { openTab, pressButton, renderApp } from './renderApp';

type RenderOptions = Parameters<typeof renderApp>[0];

/** For the log of the account, or the guest, that the app has open. */
export async function getWriteContext(services: TestServices): Promise<WriteContext> {
  return { ...services, database: await getOwnerDatabase(services.openDatabase, getOwnerId()) };
}

export async function readLatestCatch(services: TestServices): Promise<Catch> {
  return (await getLatestCatch((await getWriteContext(services)).database))!;
}

/** Opens the Log tab with one catch of `createCatchFields` for each item of `overrideList`. */
export async function openLog(
  overrideList: Partial<CatchFields>[],
  { login, ...options }: RenderOptions = {},
): Promise<TestServices> {
  const services = options.services ?? createTestServices(options);
  if (login) await saveSession(services.secureStore, services.api.accounts.createTestLogin(login));
  const context = await getWriteContext(services);
  for (const overrides of overrideList) await createCatch(context, createCatchFields(overrides));
  await renderApp({ ...options, services });
  await openTab('Log');
  return services;
}

export async function openStoredCatch(
  overrides: Partial<CatchFields>,
  options: RenderOptions = {},
): Promise<TestServices> {
  const services = await openLog([overrides], options);
  await pressButton(/^Red drum,/);
  return services;
}

/** Opens the editor for a new catch of the typed species "Mystery fish". */
export async function openNewCatch(options: RenderOptions = {}): Promise<TestServices> {
  const services = await openLog([], options);
  await pressButton('Add catch');
  await pressButton('Choose species');
  fireEvent.changeText(await screen.findByLabelText('Search species'), 'Mystery fish');
  await pressButton('Use “Mystery fish” as the name');
  return services;
}

/** Saves the editor and waits for Catch detail. */
export async function saveCatch(): Promise<void> {
  await pressButton('Save catch');
  await screen.findByRole('button', { name: 'Edit catch' });
}

/** Presses a button twice before the screen can render again. */
export async function doublePressButton(name: string): Promise<void> {
  const button = await screen.findByRole('button', { name, disabled: false });
  fireEvent.press(button);
  fireEvent.press(button);
}

/** A promise that the test settles, to hold a step at a chosen point. */
export function createDeferred<Value>() {
  let resolve!: (value: Value) => void;
  let reject!: (error: Error) => void;
  const promise = new Promise<Value>((resolvePromise, rejectPromise) => {
    resolve = resolvePromise;
    reject = rejectPromise;
  });
  return { promise, resolve, reject };
}
