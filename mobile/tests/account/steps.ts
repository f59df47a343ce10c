import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { createCatch } from '@/database/catchWrites';
import { getOwnerDatabase } from '@/database/database';
import { countRecords } from '@/database/recordCounts';
import { getPhotoPath } from '@/services/catchPhotos';
import { useSessionStore } from '@/stores/sessionStore';

import { createCatchFields } from '../support/catchFields';
import type { TestServices } from '../support/createTestServices';
import { pressButton } from '../support/renderApp';

export const EMAIL = 'ada@example.com';
const PHOTO_KEY = '00000000-0000-4000-8000-000000000000.jpg';

export async function requestCode(emailText = EMAIL) {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), emailText);
  await pressButton('Send me a code');
}

export async function enterCode(code: string | undefined) {
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), code);
}

/** Starts on a tab, as a guest. */
export async function openCodeStep(email = EMAIL) {
  await pressButton('Profile');
  await pressButton('Sign in');
  await requestCode(email);
  await screen.findByLabelText('Sign-in code');
}

export async function signIn(services: TestServices, email = EMAIL) {
  await openCodeStep(email);
  await enterCode(services.api.accounts.getLoginCode(email));
}

export function waitForGuest() {
  return waitFor(() => expect(useSessionStore.getState().session).toBeNull());
}

/** Starts on Profile. */
export async function signOut() {
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await waitForGuest();
}

export function getOpenDialog() {
  return screen.UNSAFE_getAllByType(Modal).find((modal) => modal.props.visible)!;
}

/** Presses Android's back button on the open dialog. */
export function dismissDialog() {
  return act(async () => getOpenDialog().props.onRequestClose());
}

/** Adds a catch with a photo. */
export async function addCatch(services: TestServices, ownerId: string) {
  const database = await getOwnerDatabase(services.openDatabase, ownerId);
  await services.files.importFile('file:///photo.jpg', getPhotoPath(ownerId, PHOTO_KEY));
  await act(() =>
    createCatch({ ...services, database }, createCatchFields({ photoKey: PHOTO_KEY })),
  );
}

export function hasCatchPhoto(services: TestServices, ownerId: string): boolean {
  return services.files.hasFile(getPhotoPath(ownerId, PHOTO_KEY));
}

export async function getCatchCount(services: TestServices, ownerId: string) {
  return (await countRecords(await getOwnerDatabase(services.openDatabase, ownerId))).catchCount;
}

/** Resolves once the app has sent `request`, such as "GET /account", and rendered its reply. */
export async function waitForRequest(services: TestServices, request: string) {
  await waitFor(() => expect(services.api.requestLog).toContain(request));
  await act(async () => {});
}
