import { deviceSharing } from '@/services/device/device-sharing';
import { createSafeFileName } from '@/services/file-name';
import type { Sharing } from '@/services/sharing';

export const browserSharing: Sharing = {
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
    const link = document.createElement('a');
    link.download = createSafeFileName(fileName, '.txt');
    link.href = URL.createObjectURL(new Blob([text], { type: 'text/plain' }));
    link.click();
    URL.revokeObjectURL(link.href);
  },

  // The preview keeps no copy of an export.
  clearCache: () => Promise.resolve(),

  composeEmail: deviceSharing.composeEmail,
};
