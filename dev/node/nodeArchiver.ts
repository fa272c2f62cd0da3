import { createWriteStream, openAsBlob } from 'node:fs';
import { mkdir, readdir } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { Writable } from 'node:stream';
import { createZipArchiver } from '../common/zipArchiver';

export const nodeArchiver = createZipArchiver({
  async listFiles(directory) {
    const entries = await readdir(directory, { recursive: true, withFileTypes: true });
    return entries
      .filter(entry => entry.isFile())
      .map(entry => relative(directory, join(entry.parentPath, entry.name)));
  },
  readFile: async path => openAsBlob(path),
  createDirectory: path => mkdir(path, { recursive: true }),
  openOutputStream: async path => Writable.toWeb(createWriteStream(path)),
});
