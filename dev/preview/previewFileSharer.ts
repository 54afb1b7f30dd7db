import type { FileSharer } from '@/lib/device/fileSharer';

/** Downloads the file in place of opening a share sheet. */
export const previewFileSharer: FileSharer = {
  async shareFile({ name, type, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content]));
    link.download = `${name}.${type}`;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
