import type { Services } from '@/services/services';

import type { HarnessOptions } from './test-harness';

type Stores = Pick<Services, 'keyValueStore' | 'fileStore'>;

export function injectStorageFaults({ keyValueStore, fileStore }: Stores, options: HarnessOptions): Stores {
  function injectFault<Arguments extends unknown[], Result>(
    optionName: 'shouldFailReads' | 'shouldFailWrites',
    operation: (...args: Arguments) => Promise<Result>,
  ) {
    return async (...args: Arguments) => {
      if (options[optionName]) {
        throw new Error(`Storage operation failed because ${optionName}=true`);
      }
      return operation(...args);
    };
  }

  return {
    keyValueStore: {
      ...keyValueStore,
      listKeys: injectFault('shouldFailReads', keyValueStore.listKeys),
      readValues: injectFault('shouldFailReads', keyValueStore.readValues),
      writeValue: injectFault('shouldFailWrites', keyValueStore.writeValue),
    },
    fileStore: {
      ...fileStore,
      listFiles: injectFault('shouldFailReads', fileStore.listFiles),
      readBytes: injectFault('shouldFailReads', fileStore.readBytes),
      readRange: injectFault('shouldFailReads', fileStore.readRange),
      readBase64: injectFault('shouldFailReads', fileStore.readBase64),
      writeBytes: injectFault('shouldFailWrites', fileStore.writeBytes),
      createWriter: injectFault('shouldFailWrites', fileStore.createWriter),
      copyFile: injectFault('shouldFailWrites', fileStore.copyFile),
    },
  };
}
