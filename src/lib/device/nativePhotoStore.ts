import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoStore } from './photoStore';

const getDirectory = () => new Directory(Paths.document, 'queued-photos');
const getFile = (id: string) => new File(getDirectory(), `${id}.jpg`);

export const nativePhotoStore: PhotoStore = {
  async savePhoto(id, temporaryUri) {
    getDirectory().create({ idempotent: true });
    await new File(temporaryUri).move(getFile(id), { overwrite: true });
  },
  getPhotoUri: async (id) => getFile(id).uri,
  async createFormPart(id) {
    const { exists, uri } = getFile(id);
    if (!exists) throw new Error(`The file of queued photo ${id} does not exist.`);
    // React Native's FormData streams a file that is given in this shape.
    return { uri, name: `${id}.jpg`, type: 'image/jpeg' } as unknown as Blob;
  },
  async deletePhoto(id) {
    const file = getFile(id);
    if (file.exists) file.delete();
  },
};
