import { Directory, Paths } from 'expo-file-system';

/** jest-expo backs expo-file-system with an in-memory file system, which a test file's tests share. */
export function clearMockFileSystem() {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) {
    entry.delete();
  }
}

export function listFileNamesRecursively(directory: Directory): string[] {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFileNamesRecursively(entry) : entry.name));
}
