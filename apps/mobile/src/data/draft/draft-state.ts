import { batch, observable } from '@legendapp/state';
import pLimit from 'p-limit';

import { getErrorCode } from '@/data/errors/app-error';
import { getLessonDirectory } from '@/data/lessons/lesson-paths';
import { createLoadTracker } from '@/data/storage/load-tracker';
import type { Storage } from '@/data/storage/storage';
import { serializeStoredValue } from '@/data/storage/stored-value';

import { createEmptyDraft, type Draft, draftSchema } from './draft';
import { DRAFT_DIRECTORY, listAcceptedPaths, mapDraftPaths } from './draft-files';

const DRAFT_KEY = 'draft';
const DRAFT_FORMAT = { schema: draftSchema, upgrades: [] };

/** Why launch could not return all of the stored draft. */
export type DraftReadProblem = 'corrupt' | 'files_missing' | 'newer' | 'read_failed';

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
  /** Set until the stored draft is replaced. */
  const readProblem$ = observable<DraftReadProblem | null>(null);
  const writeQueue = pLimit(1);
  const fileQueue = pLimit(1);
  const { loadStatus$, loadData: loadDraft } = createLoadTracker(readDraft);
  let savedDraft: Draft | undefined;

  /** Android's cloud backup restores the draft without its files. */
  async function listMissingPaths(draft: Draft): Promise<string[]> {
    const lessonDirectories = draft.replacedLessonId ? [getLessonDirectory(draft.replacedLessonId)] : [];
    const files = (await Promise.all([DRAFT_DIRECTORY, ...lessonDirectories].map(storage.listFiles))).flat();
    return listAcceptedPaths(draft).filter((path) => !files.some((file) => file.path === path));
  }

  async function readStoredDraft(): Promise<DraftReadProblem | null> {
    const emptyDraft = createEmptyDraft(draft$.peek().sourceType);
    const { value: draft, isCorrupt } = await storage.readFields(DRAFT_KEY, DRAFT_FORMAT, emptyDraft);
    const missingPaths = await listMissingPaths(draft);
    // Input that was entered before the read succeeded is newer.
    if (!isDraftEmpty(draft$.peek())) return null;
    draft$.set(mapDraftPaths(draft, (path) => (missingPaths.includes(path) ? null : path)));
    if (isCorrupt) return 'corrupt';
    return missingPaths.length > 0 ? 'files_missing' : null;
  }

  /** After a failure, the draft stays stored with its files until the learner starts another. */
  async function readDraft(): Promise<void> {
    if (savedDraft) return;
    try {
      readProblem$.set(await readStoredDraft());
    } catch (error) {
      readProblem$.set(getErrorCode(error) === 'data_newer' ? 'newer' : 'read_failed');
      throw error;
    }
  }

  async function writeDraft(): Promise<void> {
    await loadDraft();
    const draft = draft$.peek();
    // An earlier write has included this change, as during fast typing.
    if (draft === savedDraft) return;
    if (isDraftEmpty(draft)) {
      // An empty form does not replace a draft that could not be read.
      if (loadStatus$.peek() !== 'loaded') return;
      await storage.deleteKeys([DRAFT_KEY]);
    } else {
      await storage.writeValue(DRAFT_KEY, DRAFT_FORMAT, draft);
    }
    savedDraft = draft;
    readProblem$.set(null);
  }

  /** Resolves once the current draft is stored. */
  function saveDraft(): Promise<void> {
    return writeQueue(writeDraft);
  }

  /** A failed save is reported in `hasSaveFailed$`. */
  function updateDraft(changes: Partial<Draft>): void {
    draft$.set({ ...draft$.peek(), ...changes });
    saveDraft().then(
      () => hasSaveFailed$.set(false),
      () => hasSaveFailed$.set(true),
    );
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
      readProblem$.set(null);
      await storage.deletePath(DRAFT_DIRECTORY);
    });
  }

  return {
    draft$,
    requestNumber$,
    hasSaveFailed$,
    readProblem$,
    loadDraft,
    saveDraft,
    updateDraft,
    replaceRequest,
    runFileOperation,
    deleteDraft,
  };
}

export type DraftState = ReturnType<typeof createDraftState>;
