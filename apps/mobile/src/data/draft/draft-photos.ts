import { observable } from '@legendapp/state';

import type { DataContext } from '@/data/context/data-context';
import { AppError } from '@/data/errors/app-error';
import { MAX_SOURCE_BYTES } from '@/data/sources/file-rejections';
import { runWrite } from '@/data/storage/storage';
import type { Services } from '@/services/services';

import { MAX_PHOTO_COUNT } from './draft';
import { getDraftFilePath } from './draft-files';
import type { DraftState } from './draft-state';

const MAX_PHOTO_SIDE_PIXELS = 2_048;
/** A photo gets the first quality at which MAX_PHOTO_COUNT such photos are within MAX_SOURCE_BYTES. */
const PHOTO_QUALITIES = [0.8, 0.55, 0.3];

/** Why the last attempt to add photos left some out. */
export type PhotoProblem = 'camera_denied' | 'camera_failed' | 'unreadable' | 'too_many' | 'too_large';

export function createDraftPhotos(
  { storage, createUuid }: DataContext,
  { draft$, requestNumber$, updateDraft, runFileOperation }: DraftState,
  { photoPicker, imageEncoder }: Services,
) {
  const photoProblem$ = observable<PhotoProblem | null>(null);
  const getFreePhotoCount = () => MAX_PHOTO_COUNT - draft$.peek().photos.length;

  requestNumber$.onChange(() => photoProblem$.set(null));

  async function encodePhoto(uri: string): Promise<Uint8Array | null> {
    let bytes: Uint8Array | null = null;
    for (const quality of PHOTO_QUALITIES) {
      bytes = await runWrite(`encode a photo at quality=${quality}`, () =>
        imageEncoder.encodeWebp(uri, { quality, maxSidePixels: MAX_PHOTO_SIDE_PIXELS }),
      );
      if (!bytes || bytes.length <= MAX_SOURCE_BYTES / MAX_PHOTO_COUNT) break;
    }
    return bytes;
  }

  /** Must run inside `runFileOperation`. Returns `null` once the photo is the draft's last. */
  async function appendPhoto(uri: string): Promise<PhotoProblem | null> {
    if (getFreePhotoCount() === 0) return 'too_many';
    const bytes = await encodePhoto(uri);
    if (!bytes) return 'unreadable';
    const path = getDraftFilePath(createUuid());
    const photos = [...draft$.peek().photos, { path, sizeBytes: bytes.length, isBlank: false }];
    if (photos.reduce((sum, photo) => sum + photo.sizeBytes, 0) > MAX_SOURCE_BYTES) return 'too_large';
    await storage.writeBytes(path, bytes);
    updateDraft({ sourceType: 'file', file: null, photos });
    return null;
  }

  async function addPhotos(uris: string[]): Promise<void> {
    // Without a result, the picker's cache can hold the photo of a camera that is still open.
    if (uris.length === 0) return;
    try {
      await runFileOperation(async () => {
        for (const uri of uris) {
          const problem = await appendPhoto(uri);
          if (problem) photoProblem$.set(problem);
        }
      });
    } finally {
      await runWrite('clear the photo cache', () => photoPicker.clearCache());
    }
  }

  async function pickPhotos(): Promise<void> {
    photoProblem$.set(null);
    const uris = await photoPicker.pickPhotos(getFreePhotoCount()).catch((cause: unknown) => {
      throw new AppError('picker_failed', 'pickPhotos failed', { cause });
    });
    await addPhotos(uris);
  }

  /** Reopens the camera after each saved photo, until the learner cancels it. */
  async function takePhotos(): Promise<void> {
    photoProblem$.set((await photoPicker.requestCameraPermission()) ? null : 'camera_denied');
    while (photoProblem$.peek() === null && getFreePhotoCount() > 0) {
      const uri = await photoPicker.takePhoto().catch(() => photoProblem$.set('camera_failed'));
      if (!uri) return;
      await addPhotos([uri]);
    }
  }

  async function recoverPhotos(): Promise<void> {
    await addPhotos(await photoPicker.getPendingPhotos());
  }

  function movePhoto(path: string, toIndex: number): Promise<void> {
    return runFileOperation(() => {
      const { photos } = draft$.peek();
      const movedPhotos = photos.filter((photo) => photo.path === path);
      const otherPhotos = photos.filter((photo) => photo.path !== path);
      updateDraft({ photos: otherPhotos.toSpliced(toIndex, 0, ...movedPhotos) });
    });
  }

  function removePhotos(paths: string[]): Promise<void> {
    photoProblem$.set(null);
    return runFileOperation(() =>
      updateDraft({ photos: draft$.peek().photos.filter((photo) => !paths.includes(photo.path)) }),
    );
  }

  return { photoProblem$, appendPhoto, pickPhotos, takePhotos, recoverPhotos, movePhoto, removePhotos };
}

export type DraftPhotos = ReturnType<typeof createDraftPhotos>;
