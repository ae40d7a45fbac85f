import { useValue } from '@legendapp/state/react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import type { PdfOmissions } from '@/data/pdf/pdf-exporter';
import { useAppData } from '@/hooks/use-app-data';
import { formatCount } from '@/lib/format';

import { showPdfProgress } from './use-share-pdf';

function describeOmissions({ panelCount, missingImageCount, isContentComplete }: PdfOmissions) {
  const missingImages = `${formatCount(missingImageCount, 'picture is', 'pictures are')} missing`;
  if (isContentComplete) {
    const panels = missingImageCount === 1 ? 'That panel' : 'Those panels';
    return { title: missingImages, message: `${panels} will have only words in the PDF.` };
  }
  const extent = `The PDF will stop after panel ${panelCount}`;
  return {
    title: 'This lesson isn’t finished',
    message: missingImageCount > 0 ? `${extent}, and ${missingImages}.` : `${extent}.`,
  };
}

/** Asks before sharing a PDF that lacks images or text. It outlives the sheet that started the export. */
export function IncompletePdfDialog() {
  const { pdf } = useAppData();
  const omissions = useValue(pdf.omissions$);
  if (!omissions) return null;

  return (
    <ConfirmDialog
      {...describeOmissions(omissions)}
      confirmLabel="Share anyway"
      confirmVariant="primary"
      onConfirm={() => showPdfProgress(pdf.sharePdf(omissions.lessonId, { areOmissionsAccepted: true }))}
      onClose={pdf.dismissOmissions}
    />
  );
}
