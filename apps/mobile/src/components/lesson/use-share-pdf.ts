import { useValue } from '@legendapp/state/react';

import { showErrorToast } from '@/components/ui/error-toast';
import { hideProgressToast, showToast } from '@/components/ui/toast';
import { useAppData } from '@/hooks/use-app-data';

/** Progress and errors appear in a toast, so the caller may unmount while the PDF is made. */
export function showPdfProgress(pdfExport: Promise<void>): void {
  showToast('Making your PDF…', 'progress');
  pdfExport.then(hideProgressToast, showErrorToast);
}

export function useSharePdf(lessonId: string): { sharePdf: () => void; isSharing: boolean } {
  const { pdf } = useAppData();
  const isSharing = useValue(pdf.isSharing$);

  function sharePdf(): void {
    if (!pdf.isSharing$.peek()) showPdfProgress(pdf.sharePdf(lessonId));
  }

  return { sharePdf, isSharing };
}
