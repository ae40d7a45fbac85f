import type { StoredFile } from '@/services/file-store';

import type { Draft } from './draft';

export const DRAFT_DIRECTORY = 'draft';

export function getDraftFilePath(fileName: string): string {
  return `${DRAFT_DIRECTORY}/${fileName}`;
}

export function isDraftFilePath(path: string): boolean {
  return path.startsWith(`${DRAFT_DIRECTORY}/`);
}

/** The paths of the files that the draft can send. */
export function listAcceptedPaths({ file, pastedNotes, photos }: Draft): string[] {
  const documents = [file, pastedNotes].flatMap((document) => (document?.rejection === null ? document : []));
  return [...documents, ...photos].map(({ path }) => path);
}

/** Replaces the path of each file, and removes a file for which `getPath` returns `null`. */
export function mapDraftPaths(draft: Draft, getPath: (path: string) => string | null): Draft {
  function mapFile<File extends StoredFile>(file: File | null): File | null {
    const path = file && getPath(file.path);
    return file && path ? { ...file, path } : null;
  }
  return {
    ...draft,
    file: mapFile(draft.file),
    pastedNotes: mapFile(draft.pastedNotes),
    photos: draft.photos.flatMap((photo) => mapFile(photo) ?? []),
  };
}

/** Returns `draft` without the lesson that it replaces, and without that lesson's files. */
export function detachReplacedLesson(draft: Draft): Draft {
  return mapDraftPaths({ ...draft, replacedLessonId: null, previousOptions: null }, (path) =>
    isDraftFilePath(path) ? path : null,
  );
}

/** Shows the segment `sourceType` with no request. The other segment, the language and the level stay. */
export function clearRequest(draft: Draft, sourceType: Draft['sourceType']): Draft {
  const source = sourceType === 'file' ? { file: null, photos: [] } : { prompt: '', pastedNotes: null };
  return { ...detachReplacedLesson(draft), ...source, sourceType, focus: '', themeId: null, courseId: null };
}
