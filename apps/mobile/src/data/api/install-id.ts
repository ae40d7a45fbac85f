import pLimit from 'p-limit';
import { z } from 'zod';

import type { Storage } from '@/data/storage/storage';

const INSTALL_ID_KEY = 'installId';
const INSTALL_ID_FORMAT = { schema: z.uuid(), upgrades: [] };

/** The random ID by which the provider can block one abusive install instead of every learner. */
export function createInstallIdLoader(storage: Storage, createUuid: () => string) {
  const runExclusive = pLimit(1);

  async function readOrCreateId(): Promise<string> {
    const [storedId] = await storage.readValues([INSTALL_ID_KEY], INSTALL_ID_FORMAT);
    if (typeof storedId === 'string') return storedId;
    const installId = createUuid();
    await storage.writeValue(INSTALL_ID_KEY, INSTALL_ID_FORMAT, installId);
    return installId;
  }

  // `installId` is optional, so a storage failure does not fail the request.
  return (): Promise<string | null> => runExclusive(readOrCreateId).catch(() => null);
}

/** The next request creates a new ID. */
export function deleteInstallId(storage: Storage): Promise<void> {
  return storage.deleteKeys([INSTALL_ID_KEY]);
}
