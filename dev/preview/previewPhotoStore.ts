import type { PhotoStore } from '@/lib/device/photoStore';

const objectUrls = new Map<string, string>();

const openCache = () => caches.open('queued-photos');

async function readPhoto(id: string): Promise<Blob> {
  const response = await (await openCache()).match(`/${id}`);
  if (!response) throw new Error(`The file of queued photo ${id} does not exist.`);
  return response.blob();
}

/** Keeps queued photos in the browser's Cache Storage, so that they survive a reload. */
export const previewPhotoStore: PhotoStore = {
  async savePhoto(id, temporaryUri) {
    const blob = await (await fetch(temporaryUri)).blob();
    await (await openCache()).put(`/${id}`, new Response(blob));
  },
  async getPhotoUri(id) {
    // As on a phone, a missing file has a URI, which loads nothing.
    const url =
      objectUrls.get(id) ?? URL.createObjectURL(await readPhoto(id).catch(() => new Blob()));
    objectUrls.set(id, url);
    return url;
  },
  createFormPart: readPhoto,
  async deletePhoto(id) {
    await (await openCache()).delete(`/${id}`);
  },
};
