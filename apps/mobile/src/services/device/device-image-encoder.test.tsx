import { File, Paths } from 'expo-file-system';

import { clearMockFileSystem, listFileNamesRecursively } from '@tests/support/mock-file-system';

import { deviceImageEncoder } from './device-image-encoder';

const IMAGE_URI = 'file:///documents/panel.webp';
const mockImage = { saveAsync: jest.fn(), release: jest.fn() };
const mockContext = { renderAsync: jest.fn(), release: jest.fn() };

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));

describe('deviceImageEncoder', () => {
  beforeEach(() => {
    clearMockFileSystem();
    mockContext.renderAsync.mockResolvedValue(mockImage);
    mockImage.saveAsync.mockImplementation(async () => {
      const file = new File(Paths.cache, 'generated-name.jpg');
      await file.write('JPEG');
      return { uri: file.uri, base64: btoa('JPEG') };
    });
  });

  it('returns the JPEG without leaving its file in the cache', async () => {
    expect(await deviceImageEncoder.encodeJpegBase64(IMAGE_URI)).toBe(btoa('JPEG'));
    expect(listFileNamesRecursively(Paths.cache)).toEqual([]);
  });

  it('returns null for a file that cannot be decoded', async () => {
    mockContext.renderAsync.mockRejectedValue(new Error('decoding failed'));

    expect(await deviceImageEncoder.encodeJpegBase64(IMAGE_URI)).toBeNull();
  });

  it('rejects when the JPEG cannot be written', async () => {
    mockImage.saveAsync.mockRejectedValue(new Error('disk full'));

    await expect(deviceImageEncoder.encodeJpegBase64(IMAGE_URI)).rejects.toThrow('disk full');
  });
});
