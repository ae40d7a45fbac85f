import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';

import { rejectOnTimeout } from '@/lib/abort';

import { ARCHIVE_EXTENSION, createSafeFileName } from '../file-name';
import { type ExportArchive, PDF_PAGE, type Sharing } from '../sharing';
import { createParentDirectory, deleteIfExists } from './file-system';

const EXPORT_CACHE_DIRECTORY = 'exports';
/** On iOS, printToFileAsync() can stay pending forever, which would keep Share disabled. */
const PRINT_TIMEOUT_MS = 50_000;

function deleteExports(): void {
  deleteIfExists(new Directory(Paths.cache, EXPORT_CACHE_DIRECTORY));
}

/** The receiving app can read a file after shareAsync() resolves, so each export deletes the previous one. */
function prepareExportFile(safeFileName: string): File {
  const file = new File(Paths.cache, EXPORT_CACHE_DIRECTORY, safeFileName);
  deleteExports();
  createParentDirectory(file);
  return file;
}

/** Expo Go on Android does not let the app read the file that expo-print writes. */
async function renderPdfBase64(html: string): Promise<string> {
  const { widthPoints, heightPoints, marginPoints } = PDF_PAGE;
  const printJob = printToFileAsync({
    html,
    base64: true,
    width: widthPoints,
    height: heightPoints,
    margins: { top: marginPoints, right: marginPoints, bottom: marginPoints, left: marginPoints },
    // Android would otherwise apply the system font scale to the page.
    textZoom: 100,
  });
  const { uri, base64 } = await rejectOnTimeout(printJob, PRINT_TIMEOUT_MS);
  deleteIfExists(new File(uri));
  if (!base64) throw new Error(`printToFileAsync returned no base64 for uri=${uri}`);
  return base64;
}

async function moveArchiveToCache(fileName: string, path: string): Promise<File> {
  const file = prepareExportFile(createSafeFileName(fileName, ARCHIVE_EXTENSION));
  await new File(Paths.document, path).move(file);
  return file;
}

function ignoreCancellation(error: { code?: string }): null {
  if (error.code !== 'ERR_PICKER_CANCELLED') throw error;
  return null;
}

async function pickDirectory(): Promise<ExportArchive | null> {
  const directory = await Directory.pickDirectoryAsync().catch(ignoreCancellation);
  if (!directory) return null;
  return async ({ fileName, path }) => {
    // A copy into a picked directory takes the name of its source.
    const file = await moveArchiveToCache(fileName, path);
    await file.copy(directory).finally(() => deleteIfExists(file));
  };
}

export const deviceSharing: Sharing = {
  async sharePdf({ fileName, html }) {
    const base64 = await renderPdfBase64(html);
    const file = prepareExportFile(createSafeFileName(fileName, '.pdf'));
    await file.write(base64, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async shareTextFile({ fileName, text }) {
    const file = prepareExportFile(createSafeFileName(fileName, '.txt'));
    await file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/plain', UTI: 'public.plain-text' });
  },

  async shareArchive({ fileName, path }) {
    const file = await moveArchiveToCache(fileName, path);
    // app.json declares both types. With application/zip, the receiving app can append ".zip".
    await shareAsync(file.uri, { mimeType: 'application/octet-stream', UTI: 'app.panelwise.archive' });
  },

  // Android's share sheet has a target that saves files only if an app provides one.
  pickDirectory: Platform.OS === 'android' ? pickDirectory : undefined,

  clearCache: async () => deleteExports(),

  async composeEmail({ recipient, subject, body }) {
    // URLSearchParams encodes a space as "+", which mail apps show literally.
    await Linking.openURL(
      `mailto:${recipient}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`,
    );
  },
};
