import type { PhotoStore } from '@/lib/device/photoStore';

/** `files` maps each stored photo's id to the URI that it was copied from. */
export function createMemoryPhotoStore() {
  const files = new Map<string, string>();
  const store: PhotoStore = {
    savePhoto: async (id, temporaryUri) => void files.set(id, temporaryUri),
    getPhotoUri: async (id) => `file:///documents/${id}.jpg`,
    async createFormPart(id) {
      if (!files.has(id)) throw new Error(`The file of queued photo ${id} does not exist.`);
      return new Blob([id], { type: 'image/jpeg' });
    },
    deletePhoto: async (id) => void files.delete(id),
  };
  return { ...store, files };
}
