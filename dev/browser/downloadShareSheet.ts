import { ShareSheet } from '../../src/types/services/media';
import { readFile } from './opfs';

export const downloadShareSheet: ShareSheet = {
  async openSheet({ paths, mimeType }) {
    for (const path of paths) {
      const file = await readFile(path);
      // A copy in memory outlives the file, which the app may delete before the download ends.
      const href = URL.createObjectURL(new Blob([await file.arrayBuffer()], { type: mimeType }));
      Object.assign(document.createElement('a'), { href, download: file.name }).click();
      URL.revokeObjectURL(href);
    }
  },
};
