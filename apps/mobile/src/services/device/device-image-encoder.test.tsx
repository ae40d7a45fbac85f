import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { clearMockFileSystem, listFileNamesRecursively } from '@tests/support/mock-file-system';

import { deviceImageEncoder } from './device-image-encoder';

const IMAGE_URI = 'file:///documents/panel.webp';
const mockImage = { saveAsync: jest.fn(), release: jest.fn() };
const mockContext = { renderAsync: jest.fn(), release: jest.fn() };

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn(() => mockContext) },
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
}));

describe('deviceImageEncoder', () => {
  beforeEach(() => {
    clearMockFileSystem();
    mockContext.renderAsync.mockResolvedValue(mockImage);
    mockImage.saveAsync.mockImplementation(async () => {
      const file = new File(Paths.cache, 'generated-name.jpg');
      await file.write('JPEG');
      return { uri: file.uri };
    });
  });

  it('returns the JPEG without leaving its file in the cache', async () => {
    expect(await deviceImageEncoder.encodeJpegBase64(IMAGE_URI)).toBe(btoa('JPEG'));
    expect(listFileNamesRecursively(Paths.cache)).toEqual([]);
  });

  it('decodes a photo within maxSidePixels and saves it as WebP at the given quality', async () => {
    await deviceImageEncoder.encodeWebp(IMAGE_URI, { quality: 0.5, maxSidePixels: 2048 });

    expect(ImageManipulator.manipulate).toHaveBeenCalledWith(IMAGE_URI, { maxWidth: 2048, maxHeight: 2048 });
    expect(mockImage.saveAsync).toHaveBeenCalledWith({ format: 'webp', compress: 0.5 });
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
