/** Fails if directories of the app import each other, directly or through others. */
import { existsSync, globSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { preProcessFile } from 'typescript';

const SOURCE_DIRECTORY = path.join(__dirname, '../apps/mobile/src');

/** `modulePath` names a file, or a directory with an index module. */
function getDirectory(modulePath: string): string {
  const isDirectory = path.extname(modulePath) === '' && existsSync(path.join(SOURCE_DIRECTORY, modulePath));
  return isDirectory ? modulePath : path.dirname(modulePath);
}

function listImportedDirectories(filePath: string): string[] {
  const { importedFiles } = preProcessFile(readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8'));
  return importedFiles.flatMap(({ fileName }) => {
    if (fileName.startsWith('@/')) return getDirectory(fileName.slice(2));
    return fileName.startsWith('.') ? getDirectory(path.join(path.dirname(filePath), fileName)) : [];
  });
}

const importsByDirectory = new Map<string, Set<string>>();
for (const filePath of globSync('**/*.{ts,tsx}', { cwd: SOURCE_DIRECTORY, exclude: ['**/*.test.*'] })) {
  const directory = path.dirname(filePath);
  const imports = new Set([
    ...(importsByDirectory.get(directory) ?? []),
    ...listImportedDirectories(filePath),
  ]);
  imports.delete(directory);
  importsByDirectory.set(directory, imports);
}

const acyclicDirectories = new Set<string>();

function checkDirectory(directory: string, importers: string[]): void {
  if (acyclicDirectories.has(directory)) return;
  if (importers.includes(directory)) {
    throw new Error(
      `Import cycle: ${[...importers.slice(importers.indexOf(directory)), directory].join(' > ')}`,
    );
  }
  for (const imported of importsByDirectory.get(directory) ?? [])
    checkDirectory(imported, [...importers, directory]);
  acyclicDirectories.add(directory);
}

for (const directory of importsByDirectory.keys()) checkDirectory(directory, []);
