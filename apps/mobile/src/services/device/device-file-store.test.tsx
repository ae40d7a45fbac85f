import { Paths } from 'expo-file-system';

import { clearMockFileSystem, listFileNamesRecursively } from '@tests/support/mock-file-system';

import { deviceFileStore } from './device-file-store';

const BYTES = new Uint8Array([1, 2, 3]);
const IMAGE_PATH = 'lessons/1/panel.webp';

describe('deviceFileStore', () => {
  beforeEach(clearMockFileSystem);

  it('resolves a path against the document directory', () => {
    expect(deviceFileStore.getUri(IMAGE_PATH)).toBe(`${Paths.document.uri}lessons/1/panel.webp`);
  });

  it('writes into a directory that does not exist yet', async () => {
    await deviceFileStore.writeBytes(IMAGE_PATH, BYTES);

    expect(await deviceFileStore.readBytes(IMAGE_PATH)).toEqual(BYTES);
  });

  it('reads a file as base64', async () => {
    await deviceFileStore.writeBytes(IMAGE_PATH, BYTES);

    expect(await deviceFileStore.readBase64(IMAGE_PATH)).toBe('AQID');
  });

  it('rejects a read of a missing file', async () => {
    await expect(deviceFileStore.readBytes(IMAGE_PATH)).rejects.toThrow('does not exist');
  });

  it('copies over an existing file', async () => {
    await deviceFileStore.writeBytes('source', BYTES);
    await deviceFileStore.writeBytes(IMAGE_PATH, new Uint8Array([9]));

    await deviceFileStore.copyFile('source', IMAGE_PATH);

    expect(await deviceFileStore.readBytes(IMAGE_PATH)).toEqual(BYTES);
  });

  it('moves a file into a directory that does not exist yet', async () => {
    await deviceFileStore.writeBytes('source', BYTES);

    await deviceFileStore.moveFile('source', IMAGE_PATH);

    expect(listFileNamesRecursively(Paths.document)).toEqual(['panel.webp']);
  });

  it.each([
    ['a file', IMAGE_PATH],
    ['a directory with its contents', 'lessons/1'],
  ])('deletes %s', async (_kind, path) => {
    await deviceFileStore.writeBytes(IMAGE_PATH, BYTES);
    await deviceFileStore.writeBytes('lessons/10/kept.webp', BYTES);

    await deviceFileStore.deletePath(path);

    expect(listFileNamesRecursively(Paths.document)).toEqual(['kept.webp']);
  });

  it('writes a file in parts', async () => {
    const writer = await deviceFileStore.createWriter('archives/1');

    await writer.appendBytes(Uint8Array.of(1, 2));
    await writer.appendBytes(Uint8Array.of(3));
    await writer.closeFile();

    expect([...(await deviceFileStore.readBytes('archives/1'))]).toEqual([1, 2, 3]);
  });

  it('reads a range of a file', async () => {
    await deviceFileStore.writeBytes(IMAGE_PATH, Uint8Array.of(1, 2, 3, 4));

    expect([...(await deviceFileStore.readRange(IMAGE_PATH, 1, 2))]).toEqual([2, 3]);
  });

  it('ignores the deletion of a missing path', async () => {
    await expect(deviceFileStore.deletePath('lessons/1')).resolves.toBeUndefined();
  });

  it('lists the files directly inside a directory, with their sizes', async () => {
    await deviceFileStore.writeBytes(IMAGE_PATH, BYTES);
    await deviceFileStore.writeBytes('lessons/1/nested/other.webp', BYTES);

    expect(await deviceFileStore.listFiles('lessons/1')).toEqual([{ path: IMAGE_PATH, sizeBytes: 3 }]);
  });

  it('lists no files for a missing directory', async () => {
    expect(await deviceFileStore.listFiles('lessons/1')).toEqual([]);
  });
});
