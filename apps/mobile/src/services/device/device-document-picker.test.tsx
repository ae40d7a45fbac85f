import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { clearMockFileSystem, listFileNamesRecursively } from '@tests/support/mock-file-system';

import { deviceDocumentPicker } from './device-document-picker';
import { createParentDirectory } from './file-system';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const originalFile = new File(Paths.document, 'provider', 'notes.md');

async function copyOriginalToCache() {
  const cachedFile = new File(Paths.cache, 'DocumentPicker', 'generated-name.md');
  createParentDirectory(cachedFile);
  await originalFile.copy(cachedFile);
  return cachedFile;
}

describe('deviceDocumentPicker', () => {
  beforeEach(async () => {
    clearMockFileSystem();
    createParentDirectory(originalFile);
    await originalFile.write('# Cells');
    jest.mocked(getDocumentAsync).mockImplementation(async (options) => {
      const { uri } = options?.copyToCacheDirectory ? await copyOriginalToCache() : originalFile;
      return { canceled: false, assets: [{ uri, name: 'notes.md', size: 0, lastModified: 0 }] };
    });
  });

  it('lets the picker make the copy on iOS only', async () => {
    await deviceDocumentPicker.pickDocument();

    expect(jest.mocked(getDocumentAsync).mock.lastCall?.[0]?.copyToCacheDirectory).toBe(
      Platform.OS === 'ios',
    );
  });

  it('keeps the original file', async () => {
    const document = await deviceDocumentPicker.pickDocument();

    await document?.moveToPath('draft/source');

    expect(await originalFile.text()).toBe('# Cells');
  });

  it('offers a file whatever type its provider reports', async () => {
    await deviceDocumentPicker.pickDocument();

    expect(jest.mocked(getDocumentAsync).mock.lastCall?.[0]?.type).toBe('*/*');
  });

  it('measures the cached copy when the picker reports size 0', async () => {
    const document = await deviceDocumentPicker.pickDocument();

    expect(document).toMatchObject({ name: 'notes.md', sizeBytes: 7 });
  });

  it('resolves with null when the picker is dismissed', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await deviceDocumentPicker.pickDocument()).toBeNull();
  });

  it('moves the cached copy into the document directory', async () => {
    const document = await deviceDocumentPicker.pickDocument();

    await document?.moveToPath('draft/source');

    expect(await new File(Paths.document, 'draft/source').text()).toBe('# Cells');
    expect(listFileNamesRecursively(Paths.cache)).toEqual([]);
  });

  it('clears the copies that earlier picks left in the cache', async () => {
    await deviceDocumentPicker.pickDocument();

    await deviceDocumentPicker.clearCache();

    expect(listFileNamesRecursively(Paths.cache)).toEqual([]);
  });

  it('ignores a missing cache directory', async () => {
    await expect(deviceDocumentPicker.clearCache()).resolves.toBeUndefined();
  });
});
