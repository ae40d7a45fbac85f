import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { clearMockFileSystem, listFileNamesRecursively } from '@tests/support/mock-file-system';

import { createDeviceDocumentPicker } from './device-document-picker';
import { createParentDirectory } from './file-system';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

async function mockPickedFile(text: string) {
  const cachedFile = new File(Paths.cache, 'DocumentPicker', 'generated-name.md');
  createParentDirectory(cachedFile);
  await cachedFile.write(text);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: cachedFile.uri, name: 'notes.md', size: 0, lastModified: 0 }],
  });
}

describe('createDeviceDocumentPicker', () => {
  beforeEach(async () => {
    clearMockFileSystem();
    await mockPickedFile('# Cells');
  });

  it('offers files that a provider reports as octet-stream', async () => {
    await createDeviceDocumentPicker().pickDocument();

    expect(jest.mocked(getDocumentAsync).mock.lastCall?.[0]?.type).toContain('application/octet-stream');
  });

  it('measures the cached copy when the picker reports size 0', async () => {
    const document = await createDeviceDocumentPicker().pickDocument();

    expect(document).toMatchObject({ name: 'notes.md', sizeBytes: 7 });
  });

  it('resolves with null when the picker is dismissed', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await createDeviceDocumentPicker().pickDocument()).toBeNull();
  });

  it('opens one picker for two concurrent calls', async () => {
    const picker = createDeviceDocumentPicker();

    await Promise.all([picker.pickDocument(), picker.pickDocument()]);

    expect(getDocumentAsync).toHaveBeenCalledTimes(1);
  });

  it('opens again after the picker has failed', async () => {
    const picker = createDeviceDocumentPicker();
    jest.mocked(getDocumentAsync).mockRejectedValueOnce(new Error('Copy failed'));
    await expect(picker.pickDocument()).rejects.toThrow('Copy failed');

    expect(await picker.pickDocument()).toMatchObject({ name: 'notes.md' });
  });

  it('moves the cached copy into the document directory', async () => {
    const document = await createDeviceDocumentPicker().pickDocument();

    await document?.moveToPath('draft/source');

    expect(await new File(Paths.document, 'draft/source').text()).toBe('# Cells');
    expect(listFileNamesRecursively(Paths.cache)).toEqual([]);
  });

  it('clears the copies that earlier picks left in the cache', async () => {
    await createDeviceDocumentPicker().clearCache();

    expect(listFileNamesRecursively(Paths.cache)).toEqual([]);
  });

  it('ignores a missing cache directory', async () => {
    clearMockFileSystem();

    await expect(createDeviceDocumentPicker().clearCache()).resolves.toBeUndefined();
  });
});
