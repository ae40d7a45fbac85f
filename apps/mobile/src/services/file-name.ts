export const ARCHIVE_EXTENSION = '.panelwise';

const FALLBACK_BASE_NAME = 'Panelwise';
// A file name holds 255 bytes, and a code point takes up to 4.
const MAX_BASE_NAME_CODE_POINTS = 60;
// An allowlist, because Android also rejects file URIs that hold characters such as "[" or "^".
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}_.,'’()&+-]+/gu;
const LEADING_OR_TRAILING_SEPARATORS = /^[. ]+|[. ]+$/g;

export function createSafeFileName(name: string, extension: `.${string}`): string {
  const baseName = name.endsWith(extension) ? name.slice(0, -extension.length) : name;
  const safeBaseName = Array.from(baseName.replace(UNSAFE_CHARACTERS, ' '))
    .slice(0, MAX_BASE_NAME_CODE_POINTS)
    .join('')
    .replace(LEADING_OR_TRAILING_SEPARATORS, '');
  return (safeBaseName || FALLBACK_BASE_NAME) + extension;
}
