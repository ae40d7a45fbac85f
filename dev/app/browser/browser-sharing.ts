import { deviceSharing } from '@/services/device/device-sharing';
import { ARCHIVE_EXTENSION, createSafeFileName } from '@/services/file-name';
import type { FileStore } from '@/services/file-store';
import type { ExportArchive, Sharing } from '@/services/sharing';

function downloadFile(fileName: string, blob: Blob): void {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = URL.createObjectURL(blob);
  link.click();
  URL.revokeObjectURL(link.href);
}

export function createBrowserSharing(fileStore: FileStore): Sharing {
  const downloadArchive: ExportArchive = async ({ fileName, path }) => {
    const blob = new Blob([new Uint8Array(await fileStore.readBytes(path))], {
      type: 'application/octet-stream',
    });
    await fileStore.deletePath(path);
    downloadFile(createSafeFileName(fileName, ARCHIVE_EXTENSION), blob);
  };

  return {
    /** Opens the browser's print dialog, which can save a PDF. */
    async sharePdf({ html }) {
      const frame = document.createElement('iframe');
      frame.hidden = true;
      frame.srcdoc = html;
      await new Promise((resolve) => {
        frame.onload = resolve;
        document.body.append(frame);
      });
      frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
      frame.contentWindow?.print();
    },

    async shareTextFile({ fileName, text }) {
      downloadFile(createSafeFileName(fileName, '.txt'), new Blob([text], { type: 'text/plain' }));
    },

    shareArchive: downloadArchive,
    pickDirectory: async () => downloadArchive,

    // The preview keeps no copy of an export.
    clearCache: () => Promise.resolve(),

    composeEmail: deviceSharing.composeEmail,
  };
}
