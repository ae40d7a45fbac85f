/** Returns the extension in lowercase, without its dot. */
export function getFileExtension(fileName: string): string {
  return /\.([^.]+)$/.exec(fileName)?.[1]?.trim().toLowerCase() ?? '';
}
