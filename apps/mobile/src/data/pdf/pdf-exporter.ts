import { observable } from '@legendapp/state';
import pLimit from 'p-limit';

import { getTheme, type Theme } from '@/constants/themes';
import { AppError } from '@/data/errors/app-error';
import { getLessonFilePath } from '@/data/lessons/lesson-paths';
import type { LessonRepository } from '@/data/lessons/lesson-repository';
import type { Panel } from '@/data/lessons/lesson-schemas';
import type { Services } from '@/services/services';

import { CHARACTER_IMAGE_NAMES } from './character-images';
import { PDF_FONTS, type PdfAssets, renderPdfDocument } from './pdf-document';
import type { PrintableLesson, PrintablePanel } from './printable-lesson';

/** Each decoded image takes up to 6 MB of memory. */
const MAX_CONCURRENT_ENCODINGS = 4;

/** What a lesson's PDF would lack. */
export interface PdfOmissions {
  lessonId: string;
  panelCount: number;
  missingImageCount: number;
  isContentComplete: boolean;
}

function findOmissions({ record: { id, isContentComplete }, panels }: PrintableLesson): PdfOmissions | null {
  const missingImageCount = panels.filter((panel) => panel.imageUri === null).length;
  if (isContentComplete && missingImageCount === 0) return null;
  return { lessonId: id, panelCount: panels.length, missingImageCount, isContentComplete };
}

export function createPdfExporter(
  { assetStore, fileStore, imageEncoder, sharing }: Services,
  repository: LessonRepository,
) {
  const isSharing$ = observable(false);
  /** Set while the learner is asked whether to share an incomplete PDF. */
  const omissions$ = observable<PdfOmissions | null>(null);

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

  async function loadAssets(theme: Theme): Promise<PdfAssets> {
    const [fonts, characterImages] = await Promise.all([
      Promise.all(
        PDF_FONTS.map(async (font) => ({
          ...font,
          base64: await assetStore.readFontBase64(font.fontFamily),
        })),
      ),
      Promise.all(
        CHARACTER_IMAGE_NAMES.map(async (name) => ({
          name,
          base64: await assetStore.readThemeImageBase64(theme, name),
        })),
      ),
    ]);
    return { fonts, characterImages };
  }

  /**
   * Resolves when the share sheet closes, or at once if an export is already running.
   * A lesson that lacks images or text sets `omissions$` instead, unless `areOmissionsAccepted`.
   */
  async function sharePdf(lessonId: string, { areOmissionsAccepted = false } = {}): Promise<void> {
    if (isSharing$.peek()) return;
    isSharing$.set(true);
    try {
      const lesson = await loadLesson(lessonId);
      const omissions = areOmissionsAccepted ? null : findOmissions(lesson);
      omissions$.set(omissions);
      if (omissions) return;
      const html = renderPdfDocument(lesson, await loadAssets(lesson.theme));
      await sharing.sharePdf({ fileName: lesson.record.title, html });
    } catch (cause) {
      if (cause instanceof AppError) throw cause;
      throw new AppError('pdf_failed', `failed to share the PDF of lessonId=${lessonId}`, { cause });
    } finally {
      isSharing$.set(false);
    }
  }

  return { isSharing$, omissions$, sharePdf, dismissOmissions: () => omissions$.set(null) };
}
