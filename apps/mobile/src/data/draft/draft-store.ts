import type { DataContext } from '@/data/context/data-context';
import type { LessonGenerator } from '@/data/generation/lesson-generator';
import type { Services } from '@/services/services';

import { createDraftDocuments } from './draft-documents';
import { clearRequest } from './draft-files';
import { createDraftLessons } from './draft-lessons';
import { createDraftPhotos } from './draft-photos';
import { createDraftState } from './draft-state';
import { createPastedNotes } from './pasted-notes';

/** The state and operations of Create's form, which survives a restart. */
export function createDraftStore(context: DataContext, generator: LessonGenerator, services: Services) {
  const state = createDraftState(context.storage);
  const photos = createDraftPhotos(context, state, services);
  const { draft$, replaceRequest, runFileOperation } = state;

  /** Launch: reads the draft, then deletes the copies that a killed import left. */
  async function loadDraft(): Promise<void> {
    await runFileOperation(() => services.documentPicker.clearCache());
    await photos.recoverPhotos();
    await services.photoPicker.clearCache();
  }

  // Try again after a failed read loads the library.
  context.repository.loadStatus$.onChange(() => void state.loadDraft());

  // Android can also destroy only the activity while the camera is open.
  context.system.isForeground$.onChange(({ value: isForeground }) => {
    if (isForeground) void Promise.allSettled([photos.recoverPhotos()]);
  });

  function fillPrompt(prompt: string): Promise<void> {
    return runFileOperation(() => replaceRequest({ ...clearRequest(draft$.peek(), 'prompt'), prompt }));
  }

  return {
    draft$,
    requestNumber$: state.requestNumber$,
    hasSaveFailed$: state.hasSaveFailed$,
    readProblem$: state.readProblem$,
    photoProblem$: photos.photoProblem$,
    loadDraft,
    updateDraft: state.updateDraft,
    deleteDraft: state.deleteDraft,
    fillPrompt,
    pickPhotos: photos.pickPhotos,
    takePhotos: photos.takePhotos,
    movePhoto: photos.movePhoto,
    removePhotos: photos.removePhotos,
    getPhotoUri: (path: string) => services.fileStore.getUri(path),
    ...createDraftDocuments(context, state, services, photos),
    ...createPastedNotes(context, state),
    ...createDraftLessons(context, state, generator),
  };
}

export type DraftStore = ReturnType<typeof createDraftStore>;
