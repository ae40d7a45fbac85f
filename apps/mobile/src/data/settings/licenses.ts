import { z } from 'zod';

import { runRead } from '@/data/storage/storage';
import type { AssetStore } from '@/services/asset-store';

const licenseSchema = z.object({
  /** The package's name. */
  name: z.string(),
  /** An SPDX expression. */
  identifier: z.string(),
  text: z.string(),
});

export type License = z.infer<typeof licenseSchema>;

export async function loadLicenses(assetStore: AssetStore): Promise<License[]> {
  const json = await runRead('read the licenses', () => assetStore.readLicensesJson());
  return z.array(licenseSchema).parse(JSON.parse(json));
}
