import type { FileSharer } from '@salpim/mobile/device/file-sharer';

const objectUrls: string[] = [];

export const browserFileSharer: FileSharer = {
  shareFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    objectUrls.push(link.href);
    return Promise.resolve();
  },

  clearFiles() {
    for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
  },
};
