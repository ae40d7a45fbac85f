import type { DataContext } from '@/data/context/data-context';
import { getErrorCode } from '@/data/errors/app-error';
import type { PageRange } from '@/data/lessons/request-schemas';
import { type FileInspection, inspectFile } from '@/data/sources/file-inspection';
import { getFileRejection, MAX_SOURCE_BYTES } from '@/data/sources/file-rejections';
import { runWrite } from '@/data/storage/storage';
import type { PickedDocument } from '@/services/document-picker';
import type { Services } from '@/services/services';

import { createDraftFile, type DraftFile } from './draft';
import { getDraftFilePath } from './draft-files';
import type { DraftPhotos } from './draft-photos';
import type { DraftState } from './draft-state';

/** The draft's one file, from the picker to its chosen pages. */
export function createDraftDocuments(
  { api, storage, createUuid }: DataContext,
  { draft$, updateDraft, runFileOperation }: DraftState,
  { fileStore }: Services,
  { appendPhoto, photoProblem$ }: DraftPhotos,
) {
  async function storeDocument(document: PickedDocument, path: string): Promise<FileInspection> {
    if (document.sizeBytes > MAX_SOURCE_BYTES) return { format: null, rejection: 'too_large' };
    await runWrite(`move to path=${path}`, () => document.moveToPath(path));
    return inspectFile(await storage.readBytes(path), document.name);
  }

  /** Shows `document` on Create, accepted or rejected, in place of the file or photos. An image joins the photos. */
  function addDocument(document: PickedDocument): Promise<void> {
    return runFileOperation(async () => {
      const { name, sizeBytes } = document;
      const path = getDraftFilePath(createUuid());
      const inspection = await storeDocument(document, path);
      if (inspection.format === 'photos') {
        photoProblem$.set(await appendPhoto(fileStore.getUri(path)));
        return;
      }
      photoProblem$.set(null);
      const file = createDraftFile({ name, sizeBytes, path, ...inspection });
      updateDraft({ sourceType: 'file', file, photos: [] });
    });
  }

  function removeFile(): Promise<void> {
    return runFileOperation(() => updateDraft({ file: null }));
  }

  /** Does nothing if the file at `path` has left the draft. */
  function updateFile(path: string, changes: Partial<DraftFile>): Promise<void> {
    return runFileOperation(() => {
      const { file } = draft$.peek();
      if (file?.path === path) updateDraft({ file: { ...file, ...changes } });
    });
  }

  /** Sends the PDF at `path` to the server. Its `outline` or `rejection` is then set, unless this rejects. */
  async function loadOutline(path: string, signal: AbortSignal): Promise<void> {
    try {
      const outline = await api.getPdfOutline({ dataBase64: await storage.readBase64(path) }, signal);
      await updateFile(path, { outline });
    } catch (error) {
      const rejection = getFileRejection(getErrorCode(error));
      if (!rejection) throw error;
      await updateFile(path, { rejection });
    }
  }

  function choosePages(path: string, pageRanges: PageRange[] | null): Promise<void> {
    return updateFile(path, { pageRanges });
  }

  return { addDocument, removeFile, loadOutline, choosePages };
}
