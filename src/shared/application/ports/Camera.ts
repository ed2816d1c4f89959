export interface PickedPhotos {
  paths: string[];
  /** Selected photos that the phone could not load, such as those stored only in the cloud. */
  unreadableCount: number;
}

/** Results are paths of temporary files in any image format. Failures reject. */
export interface Camera {
  /** Requires the camera permission. Resolves null when the user cancels. */
  takePhoto(): Promise<string | null>;
  /** Requires no permission. Resolves at most `maxCount` paths, and none when the user cancels. */
  pickPhotos(maxCount: number): Promise<PickedPhotos>;
}
