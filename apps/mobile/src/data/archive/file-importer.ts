import { observable, ObservableHint } from '@legendapp/state';
import pLimit from 'p-limit';

import type { DataContext } from '@/data/context/data-context';
import type { DraftStore } from '@/data/draft/draft-store';
import { AppError, type AppErrorCode, getErrorCode } from '@/data/errors/app-error';
import type { LessonSnapshot } from '@/data/lessons/lesson-snapshot';
import { runWrite } from '@/data/storage/storage';
import type { PickedDocument } from '@/services/document-picker';
import { ARCHIVE_EXTENSION } from '@/services/file-name';
import type { Services } from '@/services/services';

import { getTemporaryPath, hasArchiveSignature } from './archive-format';
import { type CoverPreview, openArchive } from './archive-reader';
import { type BackupStores, prepareRestore, type Restore } from './backup-restore';
import { importLesson } from './lesson-import';
import { createSentLesson } from './sent-lesson';

type FileContents =
  | { type: 'lesson'; lesson: LessonSnapshot; cover: CoverPreview }
  | { type: 'backup'; restore: Restore }
  /** Not a .panelwise file, so possibly material for Create. */
  | { type: 'source' }
  | { type: 'unusable'; errorCode: AppErrorCode };

export type OpenedFile = FileContents & { name: string; sizeBytes: number; path: string };
export type OpenedFileOfType<Type> = Extract<OpenedFile, { type: Type }>;

/** Opens the files that the learner picks or that another app hands over. One is open at a time. */
export function createFileImporter(
  context: DataContext,
  { documentPicker, computeSha256 }: Services,
  stores: BackupStores & { draft: DraftStore },
) {
  const { repository, storage, createUuid } = context;
  const openedFile$ = observable<OpenedFile | null>(null);
  /** Keeps a backup open until its restore ends. */
  const runExclusive = pLimit(1);

  async function readContents({ name, sizeBytes }: PickedDocument, path: string): Promise<FileContents> {
    const readRange = (offset: number, length: number) => storage.readRange(path, offset, length);
    const source = { sizeBytes, readRange };
    if (!name.endsWith(ARCHIVE_EXTENSION) && !(await hasArchiveSignature(source))) return { type: 'source' };

    await repository.requireLibrary();
    const archive = await openArchive(source, computeSha256);
    if (archive.manifest.kind === 'backup') {
      return { type: 'backup', restore: await prepareRestore(context, stores, archive) };
    }
    const lesson = createSentLesson(await archive.readLesson(0));
    return { type: 'lesson', lesson, cover: await archive.readCover(0) };
  }

  async function openFile(getDocument: () => Promise<PickedDocument | null>): Promise<OpenedFile | null> {
    try {
      const document = await getDocument().catch((cause: unknown) => {
        throw new AppError('picker_failed', 'the document picker failed', { cause });
      });
      if (!document) return null;
      const path = getTemporaryPath(createUuid());
      await runWrite(`move to path=${path}`, () => document.moveToPath(path));
      const contents = await readContents(document, path).catch((error: unknown): FileContents => ({
        type: 'unusable',
        errorCode: getErrorCode(error),
      }));
      return { ...contents, name: document.name, sizeBytes: document.sizeBytes, path };
    } finally {
      // A failed pick can leave a partial copy.
      await runWrite('clear the picker cache', () => documentPicker.clearCache());
    }
  }

  function closeFile({ path }: OpenedFile): Promise<void> {
    return runExclusive(async () => {
      if (openedFile$.peek()?.path === path) openedFile$.set(null);
      // Launch deletes a copy that cannot be deleted now.
      await Promise.allSettled([storage.deletePath(path)]);
    });
  }

  async function publishFile(file: OpenedFile): Promise<OpenedFile> {
    const previousFile = openedFile$.peek();
    if (previousFile) await closeFile(previousFile);
    openedFile$.set(ObservableHint.opaque(file));
    return file;
  }

  async function moveToDraft(file: OpenedFile): Promise<void> {
    const { name, sizeBytes, path } = file;
    await stores.draft.addDocument({
      name,
      sizeBytes,
      moveToPath: (newPath) => storage.moveFile(path, newPath),
    });
  }

  /** Create's picker. Resolves with a .panelwise file; any other goes to the draft. */
  async function pickFile(): Promise<OpenedFile | null> {
    const file = await openFile(() => documentPicker.pickDocument());
    if (file?.type !== 'source') return file && publishFile(file);
    await moveToDraft(file).finally(() => closeFile(file));
    return null;
  }

  /** The picker of Settings. */
  async function pickArchive(): Promise<OpenedFile | null> {
    const file = await openFile(() => documentPicker.pickDocument());
    return file && publishFile(file);
  }

  /** Opens the file from another app, if there is one. Resolves with the file that is then open. */
  async function receiveFile(): Promise<OpenedFile | null> {
    const file = await openFile(() => documentPicker.takeIncomingDocument());
    return file ? publishFile(file) : openedFile$.peek();
  }

  return {
    openedFile$,
    pickFile,
    pickArchive,
    receiveFile,
    closeFile,
    moveToDraft,
    addLesson: (lesson: LessonSnapshot) => importLesson(context, lesson),
    restoreBackup: (restore: Restore) => runExclusive(restore.runRestore),
  };
}
