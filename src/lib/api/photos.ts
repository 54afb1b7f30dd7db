import { api, getApiUrl } from './client';
import type { Schemas } from './types';

export type PhotoSize = Schemas['PhotoSize'];

interface PhotoUpload {
  id: string;
  parkId: string;
  sessionId: string | null;
  file: Blob;
}

function uploadPhoto({ id, parkId, sessionId, file }: PhotoUpload) {
  const form = new FormData();
  form.append('id', id);
  if (sessionId) form.append('sessionId', sessionId);
  else form.append('parkId', parkId);
  form.append('file', file);
  return api.upload('/photos', form);
}

export const photosApi = {
  uploadPhoto,
  getPhotoUrl: (id: string, size: PhotoSize) => getApiUrl(`/photos/${id}?size=${size}`),
  deletePhoto: (id: string, { retry = true } = {}) =>
    api.delete('/photos/{id}', { path: { id }, retry }),
};
