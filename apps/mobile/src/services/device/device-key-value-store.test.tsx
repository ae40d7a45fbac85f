import AsyncStorage from '@react-native-async-storage/async-storage';

import { deviceKeyValueStore } from './device-key-value-store';

describe('deviceKeyValueStore', () => {
  beforeEach(() => AsyncStorage.clear());

  it('returns values in key order, with null for a missing key', async () => {
    await deviceKeyValueStore.writeValue('first', '1');
    await deviceKeyValueStore.writeValue('second', '2');

    const values = await deviceKeyValueStore.readValues(['second', 'missing', 'first']);

    expect(values).toEqual(['2', null, '1']);
  });

  it('omits a deleted key from the list', async () => {
    await deviceKeyValueStore.writeValue('kept', '1');
    await deviceKeyValueStore.writeValue('deleted', '2');

    await deviceKeyValueStore.deleteKeys(['deleted']);

    expect(await deviceKeyValueStore.listKeys()).toEqual(['kept']);
  });

  it('rejects when the write fails', async () => {
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await expect(deviceKeyValueStore.writeValue('key', '1')).rejects.toThrow('SQLITE_FULL');
  });

  it('rejects when the read fails', async () => {
    jest.mocked(AsyncStorage.multiGet).mockRejectedValueOnce(new Error('SQLITE_IOERR'));

    await expect(deviceKeyValueStore.readValues(['key'])).rejects.toThrow('SQLITE_IOERR');
  });
});
