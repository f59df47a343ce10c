import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceDocuments } from './documents';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function getExportedFile(): File {
  return new File(Paths.cache, 'exports', 'log.csv');
}

async function exportText(...parts: string[]) {
  const file = deviceDocuments.createExportFile('log.csv', 'csv');
  for (const part of parts) file.writeBytes(new TextEncoder().encode(part));
  await file.share();
}

it('returns null when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceDocuments.pickDocument()).toBeNull();
});

it('reads a range of a file', async () => {
  await exportText('Date,Species');
  const source = await deviceDocuments.openDocument(getExportedFile().uri);
  expect(new TextDecoder().decode(source.readBytes(5, 4))).toBe('Spec');
});

it('replaces an earlier export of the same name with the new parts', async () => {
  await exportText('an earlier, longer export');
  await exportText('Date', '', ',Species');
  expect(await getExportedFile().text()).toBe('Date,Species');
});

it('shares an export with its file type', async () => {
  await exportText('Date');
  expect(shareAsync).toHaveBeenLastCalledWith(
    getExportedFile().uri,
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});

it('deletes a picked copy', async () => {
  await exportText('Date');
  deviceDocuments.deleteDocument(getExportedFile().uri);
  expect(getExportedFile().exists).toBe(false);
});

it('deletes a discarded export', () => {
  deviceDocuments.createExportFile('log.csv', 'csv').discard();
  expect(getExportedFile().exists).toBe(false);
});

it('deletes shared exports with the temporary files', async () => {
  await exportText('Date');
  deviceDocuments.deleteTemporaryFiles();
  expect(getExportedFile().exists).toBe(false);
});
