/** True for the URL of a file that another app opens with this one: `file:` on iOS, `content:` on Android. */
export function isFileUrl(url: string): boolean {
  return /^(file|content):/.test(url);
}
