import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';

import { clearMockFileSystem, listFileNamesRecursively } from '@tests/support/mock-file-system';

import { deviceDocumentPicker } from './device-document-picker';
import { createParentDirectory } from './file-system';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ clearInitialURL: jest.fn(), getLinkingURL: jest.fn() }));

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

  describe('an incoming file', () => {
    function takeIncomingFile() {
      jest.mocked(getLinkingURL).mockReturnValue(originalFile.uri);
      return deviceDocumentPicker.takeIncomingDocument();
    }

    it('has its name and size', async () => {
      expect(await takeIncomingFile()).toMatchObject({ name: 'notes.md', sizeBytes: 7 });
    });

    it('stays in place when its copy is moved', async () => {
      await (await takeIncomingFile())?.moveToPath('draft/source');

      expect(originalFile.exists).toBe(true);
    });

    it('is taken only once', async () => {
      await takeIncomingFile();

      expect(clearInitialURL).toHaveBeenCalled();
    });
  });

  it('deletes the copy of an incoming file from the Inbox', async () => {
    const inboxFile = new File(Paths.document, 'Inbox', 'notes.md');
    createParentDirectory(inboxFile);
    await originalFile.copy(inboxFile);
    jest.mocked(getLinkingURL).mockReturnValue(inboxFile.uri);

    await deviceDocumentPicker.takeIncomingDocument();

    expect(inboxFile.exists).toBe(false);
  });

  it('takes no file from an app link', async () => {
    jest.mocked(getLinkingURL).mockReturnValue('panelwise://import');

    expect(await deviceDocumentPicker.takeIncomingDocument()).toBeNull();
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
