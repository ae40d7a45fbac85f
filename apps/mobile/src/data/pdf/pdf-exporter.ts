import { observable } from '@legendapp/state';
import pLimit from 'p-limit';

import { getTheme } from '@/constants/themes';
import { AppError } from '@/data/errors/app-error';
import { getLessonFilePath } from '@/data/lessons/lesson-paths';
import type { LessonRepository } from '@/data/lessons/lesson-repository';
import type { Panel } from '@/data/lessons/lesson-schemas';
import type { Services } from '@/services/services';

import { type EmbeddedFont, PDF_FONTS, renderPdfDocument } from './pdf-document';
import type { PrintableLesson, PrintablePanel } from './printable-lesson';

/** Each decoded image takes 4 MB of memory. */
const MAX_CONCURRENT_ENCODINGS = 4;

export function createPdfExporter(
  { assetStore, fileStore, imageEncoder, sharing }: Services,
  repository: LessonRepository,
) {
  const isSharing$ = observable(false);

  /** A PDF embeds a JPEG as it is, but stores a WebP losslessly at several times the size. */
  async function loadPanel(panel: Panel): Promise<PrintablePanel> {
    if (panel.imageStatus !== 'done' || panel.imageName === null) return { ...panel, imageUri: null };
    const base64 = await imageEncoder.encodeJpegBase64(
      fileStore.getUri(getLessonFilePath(panel.lessonId, panel.imageName)),
    );
    return { ...panel, imageUri: base64 && `data:image/jpeg;base64,${base64}` };
  }

  async function loadLesson(lessonId: string): Promise<PrintableLesson> {
    const record = repository.getRecord(lessonId);
    const content = await repository.loadContent(lessonId);
    const panels = await pLimit(MAX_CONCURRENT_ENCODINGS).map(content.panels, loadPanel);
    return { ...content, panels, record, theme: getTheme(record.themeId) };
  }

  function loadFonts(): Promise<EmbeddedFont[]> {
    return Promise.all(
      PDF_FONTS.map(async (font) => ({ ...font, base64: await assetStore.readFontBase64(font.fontFamily) })),
    );
  }

  /** Resolves when the share sheet closes, or at once if an export is already running. */
  async function sharePdf(lessonId: string): Promise<void> {
    if (isSharing$.peek()) return;
    isSharing$.set(true);
    try {
      const [lesson, fonts] = await Promise.all([loadLesson(lessonId), loadFonts()]);
      await sharing.sharePdf({ fileName: lesson.record.title, html: renderPdfDocument(lesson, fonts) });
    } catch (cause) {
      if (cause instanceof AppError) throw cause;
      throw new AppError('pdf_failed', `failed to share the PDF of lessonId=${lessonId}`, { cause });
    } finally {
      isSharing$.set(false);
    }
  }

  return { isSharing$, sharePdf };
}
