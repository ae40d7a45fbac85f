import { batch, observable } from '@legendapp/state';
import pLimit from 'p-limit';

import { AppError } from '@/data/errors/app-error';
import { getLessonDirectory } from '@/data/lessons/lesson-paths';
import { createLoadTracker } from '@/data/storage/load-tracker';
import type { Storage } from '@/data/storage/storage';
import { serializeStoredValue } from '@/data/storage/stored-value';

import { createEmptyDraft, type Draft, draftSchema } from './draft';
import { DRAFT_DIRECTORY, getMovedPath, listAcceptedPaths, mapDraftPaths } from './draft-files';

const DRAFT_KEY = 'draft';
const DRAFT_FORMAT = { schema: draftSchema, upgrades: [] };

function isDraftEmpty(draft: Draft): boolean {
  const emptyDraft = createEmptyDraft(draft.sourceType);
  return serializeStoredValue(DRAFT_FORMAT, draft) === serializeStoredValue(DRAFT_FORMAT, emptyDraft);
}

/** The draft in memory and on disk. Memory changes first, so that the form also works on a full disk. */
export function createDraftState(storage: Storage) {
  const draft$ = observable(createEmptyDraft('file'));
  /** Increases whenever the form starts over with another request. */
  const requestNumber$ = observable(0);
  const hasSaveFailed$ = observable(false);
  const writeQueue = pLimit(1);
  const fileQueue = pLimit(1);
  const { loadStatus$, loadData: loadDraft } = createLoadTracker(readDraft);
  let savedDraft: Draft | undefined;

  /** Follows the files that an unfinished Cancel moved, and removes those that a cloud backup omitted. */
  async function locateFiles(draft: Draft): Promise<Draft> {
    const lessonDirectories = draft.replacedLessonId ? [getLessonDirectory(draft.replacedLessonId)] : [];
    const files = (await Promise.all([DRAFT_DIRECTORY, ...lessonDirectories].map(storage.listFiles))).flat();
    const acceptedPaths = listAcceptedPaths(draft);
    return mapDraftPaths(draft, (path) => {
      if (!acceptedPaths.includes(path)) return path;
      return files.find((file) => file.path === path || file.path === getMovedPath(path))?.path ?? null;
    });
  }

  async function readDraft(): Promise<void> {
    const [storedDraft] = await storage.readValues([DRAFT_KEY], DRAFT_FORMAT);
    if (!storedDraft || storedDraft instanceof AppError) return;
    const draft = await locateFiles(storedDraft);
    // Input that was entered before the read succeeded is newer.
    if (isDraftEmpty(draft$.peek())) draft$.set(draft);
  }

  /** Writes `nextDraft`, or else the current draft. A failure is reported in `hasSaveFailed$`. */
  function saveDraft(nextDraft?: Draft): Promise<void> {
    return writeQueue(async () => {
      await loadDraft();
      const draft = nextDraft ?? draft$.peek();
      // An earlier write has included this change, as during fast typing.
      if (draft === savedDraft) return;
      if (!isDraftEmpty(draft)) await storage.writeValue(DRAFT_KEY, DRAFT_FORMAT, draft);
      else if (loadStatus$.peek() === 'loaded') await storage.deleteKeys([DRAFT_KEY]);
      savedDraft = draft;
    }).then(
      () => hasSaveFailed$.set(false),
      () => hasSaveFailed$.set(true),
    );
  }

  function updateDraft(changes: Partial<Draft>): void {
    draft$.set({ ...draft$.peek(), ...changes });
    void saveDraft();
  }

  function replaceRequest(draft: Draft): void {
    batch(() => {
      updateDraft(draft);
      requestNumber$.set((requestNumber) => requestNumber + 1);
    });
  }

  async function deleteUnreferencedFiles(): Promise<void> {
    // The files of a draft that could not be read are not known to be unreferenced.
    if (loadStatus$.peek() !== 'loaded') return;
    for (const { path } of await storage.listFiles(DRAFT_DIRECTORY)) {
      if (!listAcceptedPaths(draft$.peek()).includes(path)) await storage.deletePath(path);
    }
  }

  /** Every change of the draft's files runs through here, one at a time. Files that it drops are deleted. */
  function runFileOperation<Result>(operation: () => Result | Promise<Result>): Promise<Result> {
    return fileQueue(async () => {
      await loadDraft();
      try {
        return await operation();
      } finally {
        // The next operation or launch repeats a failed deletion.
        await Promise.allSettled([writeQueue(deleteUnreferencedFiles)]);
      }
    });
  }

  /** Delete all. Unlike other changes, it rejects if anything stays on disk. */
  function deleteDraft(): Promise<void> {
    return runFileOperation(async () => {
      replaceRequest(createEmptyDraft('file'));
      await writeQueue(() => storage.deleteKeys([DRAFT_KEY]));
      await storage.deletePath(DRAFT_DIRECTORY);
    });
  }

  return {
    draft$,
    requestNumber$,
    hasSaveFailed$,
    loadDraft,
    locateFiles,
    saveDraft,
    updateDraft,
    replaceRequest,
    runFileOperation,
    deleteDraft,
  };
}

export type DraftState = ReturnType<typeof createDraftState>;
