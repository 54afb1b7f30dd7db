export const MAX_PHOTO_EDGE_PIXELS = 2048;

export interface PhotoLibrary {
  /** Resolves to whether access is granted. It prompts only while the system allows it. */
  requestPermission(): Promise<boolean>;
  /** Resolves to at most `limit` image URIs, or to none if the rider cancels. */
  pickPhotos(limit: number): Promise<string[]>;
  /** Writes the image as a temporary JPEG within `MAX_PHOTO_EDGE_PIXELS` and returns its URI. */
  convertPhoto(uri: string): Promise<string>;
}
