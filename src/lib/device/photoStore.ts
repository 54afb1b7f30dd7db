/** Holds the files of queued photos, by photo id, where the system does not purge them. */
export interface PhotoStore {
  /** Takes over the file at `temporaryUri`. */
  savePhoto(id: string, temporaryUri: string): Promise<void>;
  /** The URI may change between launches, so it is never stored. */
  getPhotoUri(id: string): Promise<string>;
  /** The value of a multipart file field. Throws if the file is missing. */
  createFormPart(id: string): Promise<Blob>;
  deletePhoto(id: string): Promise<void>;
}
