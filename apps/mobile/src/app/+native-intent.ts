import { isFileUrl } from '@/lib/file-url';

/**
 * A route parameter is decoded twice, which breaks a content URI, so the import route takes the URL from
 * the document picker instead. `receivedAt` makes it do so again if it is already open.
 */
export function redirectSystemPath({ path }: { path: string }): string {
  return isFileUrl(path) ? `/import?receivedAt=${Date.now()}` : path;
}
