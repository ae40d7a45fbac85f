import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';

import { clearMockFileSystem, listFileNamesRecursively } from '@tests/support/mock-file-system';

import { deviceSharing } from './device-sharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function getSharedFile() {
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  const file = new File(uri);
  return { name: file.name, text: file.textSync(), mimeType: options?.mimeType };
}

describe('deviceSharing', () => {
  beforeEach(() => {
    clearMockFileSystem();
    jest.mocked(printToFileAsync).mockImplementation(async (options) => {
      const file = new File(Paths.cache, 'generated-name.pdf');
      await file.write('%PDF');
      return { uri: file.uri, numberOfPages: 1, base64: options?.base64 ? btoa('%PDF') : undefined };
    });
  });

  it('deletes the last export on clearCache', async () => {
    await deviceSharing.sharePdf({ fileName: 'Cells', html: '<h1>Cells</h1>' });

    await deviceSharing.clearCache();

    expect(listFileNamesRecursively(Paths.cache)).toEqual([]);
  });

  it('prints the HTML on A4 pages', async () => {
    await deviceSharing.sharePdf({ fileName: 'Cells', html: '<h1>Cells</h1>' });

    expect(printToFileAsync).toHaveBeenCalledWith(
      expect.objectContaining({ html: '<h1>Cells</h1>', width: 595, height: 842 }),
    );
  });

  it('shares the PDF under a sanitized file name', async () => {
    await deviceSharing.sharePdf({ fileName: 'AC/DC circuits?', html: '' });

    expect(getSharedFile()).toEqual({
      name: 'AC DC circuits.pdf',
      text: '%PDF',
      mimeType: 'application/pdf',
    });
  });

  it('shares a PDF whose printed file the app cannot read', async () => {
    const printResult = { uri: 'file:///host/Print/1.pdf', numberOfPages: 1, base64: btoa('%PDF') };
    jest.mocked(printToFileAsync).mockResolvedValue(printResult);

    await deviceSharing.sharePdf({ fileName: 'Cells', html: '' });

    expect(getSharedFile().text).toBe('%PDF');
  });

  it('rejects when printing never settles', async () => {
    jest.useFakeTimers();
    jest.mocked(printToFileAsync).mockReturnValue(new Promise(() => {}));

    const sharing = deviceSharing.sharePdf({ fileName: 'Cells', html: '' });
    jest.runAllTimers();
    jest.useRealTimers();

    await expect(sharing).rejects.toThrow('timeoutMs=50000');
  });

  it('shares text as a plain text file', async () => {
    await deviceSharing.shareTextFile({ fileName: 'Célula', text: '¿Qué es?\tUna célula' });

    expect(getSharedFile()).toEqual({
      name: 'Célula.txt',
      text: '¿Qué es?\tUna célula',
      mimeType: 'text/plain',
    });
  });

  it('moves an archive to the cache and shares it under a safe name', async () => {
    await new File(Paths.document, 'archive').write('PK');

    await deviceSharing.shareArchive({ fileName: 'Acids / Bases', path: 'archive' });

    expect(getSharedFile()).toMatchObject({ name: 'Acids Bases.panelwise', text: 'PK' });
    expect(listFileNamesRecursively(Paths.document)).toEqual([]);
  });

  it('keeps only the latest export in the cache', async () => {
    await deviceSharing.sharePdf({ fileName: 'First', html: '' });
    await deviceSharing.shareTextFile({ fileName: 'Second', text: '' });

    await deviceSharing.sharePdf({ fileName: 'Third', html: '' });

    expect(listFileNamesRecursively(Paths.cache)).toEqual(['Third.pdf']);
  });

  it('percent-encodes the subject and body of an email', async () => {
    await deviceSharing.composeEmail({
      recipient: 'help@example.com',
      subject: 'Q&A 1+1',
      body: 'Line 1\nLine 2',
    });

    expect(Linking.openURL).toHaveBeenCalledWith(
      'mailto:help@example.com?subject=Q%26A%201%2B1&body=Line%201%0ALine%202',
    );
  });
});

if (Platform.OS === 'android') {
  describe('deviceSharing.pickDirectory', () => {
    beforeEach(clearMockFileSystem);

    it('moves an archive to the picked directory under its name', async () => {
      const directory = new Directory(Paths.document, 'picked');
      directory.create();
      jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
      await new File(Paths.document, 'archive').write('PK');

      const saveArchive = await deviceSharing.pickDirectory!();
      await saveArchive!({ fileName: 'Backup', path: 'archive' });

      expect(new File(directory, 'Backup.panelwise').textSync()).toBe('PK');
      expect(listFileNamesRecursively(Paths.cache)).toEqual([]);
    });

    it('resolves with null after Cancel', async () => {
      jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue({ code: 'ERR_PICKER_CANCELLED' });

      expect(await deviceSharing.pickDirectory!()).toBeNull();
    });

    it('rejects with any other failure', async () => {
      jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(new Error('no activity'));

      await expect(deviceSharing.pickDirectory!()).rejects.toThrow('no activity');
    });
  });
}
