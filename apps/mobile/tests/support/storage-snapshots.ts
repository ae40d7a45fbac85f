import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createFakeDisk } from './fake-disk';
import { launchApp } from './test-app';

/** Reads the keys and files that the app wrote to `fixtures/<fixtureName>`. */
export function readStorageSnapshot(fixtureName: string) {
  const fixtureDirectory = join(__dirname, '../fixtures', fixtureName);
  const documentDirectory = join(fixtureDirectory, 'documents');
  const values = new Map<string, string>(
    Object.entries(JSON.parse(readFileSync(join(fixtureDirectory, 'values.json'), 'utf8'))),
  );
  const files = new Map(
    globSync(['lessons/*/*', 'draft/*'], { cwd: documentDirectory }).map((path) => [
      path,
      readFileSync(join(documentDirectory, path)),
    ]),
  );

  return {
    values,
    files,
    getStoredValue: (key: string) => JSON.parse(values.get(key)!).value,
    launchOnSnapshot: () => launchApp({ disk: createFakeDisk({ values, files }) }),
  };
}
