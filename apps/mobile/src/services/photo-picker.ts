/** Each photo is the URI of a cached copy, which can be HEIC, rotated, and tagged with a location. */
export interface PhotoPicker {
  /** Shows the system's prompt unless the learner has already answered it. Resolves with true if granted. */
  requestCameraPermission(): Promise<boolean>;
  /** Resolves with `null` when the learner cancels the camera. */
  takePhoto(): Promise<string | null>;
  /** Resolves with the photos in the order of selection. It needs no permission. */
  pickPhotos(maxPhotoCount: number): Promise<string[]>;
  /** Resolves, once, with the result of a camera or picker behind which Android destroyed the app. */
  getPendingPhotos(): Promise<string[]>;
  /** Deletes every cached copy. */
  clearCache(): Promise<void>;
}
