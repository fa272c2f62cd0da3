import { createWriteStream, openAsBlob } from 'node:fs';
import { mkdir, readdir } from 'node:fs/promises';
import { dirname, join, relative, resolve, sep } from 'node:path';
import { Writable } from 'node:stream';
import { BlobReader, Entry, ZipReader, ZipWriter } from '@zip.js/zip.js';
import { Archiver } from '../../src/types/services/archive';

function openOutputStream(path: string): WritableStream {
  return Writable.toWeb(createWriteStream(path));
}

async function readEntries(archivePath: string): Promise<Entry[]> {
  return new ZipReader(new BlobReader(await openAsBlob(archivePath))).getEntries();
}

export const nodeArchiver: Archiver = {
  async createArchive({ sourceDirectory, archivePath, password, signal, onProgress }) {
    const entries = await readdir(sourceDirectory, { recursive: true, withFileTypes: true });
    const paths = entries
      .filter(entry => entry.isFile())
      .map(entry => join(entry.parentPath, entry.name));
    const writer = new ZipWriter(openOutputStream(archivePath), { password, signal, level: 0 });
    for (const [index, path] of paths.entries()) {
      await writer.add(relative(sourceDirectory, path), new BlobReader(await openAsBlob(path)));
      onProgress?.((index + 1) / paths.length);
    }
    await writer.close();
  },

  async listEntries(archivePath) {
    return (await readEntries(archivePath)).map(entry => ({
      name: entry.filename,
      isDirectory: entry.directory,
      sizeBytes: entry.uncompressedSize,
    }));
  },

  async extractArchive({ archivePath, outputDirectory, entryNames, password, signal, onProgress }) {
    const entries = await readEntries(archivePath);
    for (const [index, entry] of entries.entries()) {
      if (entry.directory || (entryNames && !entryNames.includes(entry.filename))) {
        continue;
      }
      const path = resolve(outputDirectory, entry.filename);
      if (!path.startsWith(resolve(outputDirectory) + sep)) {
        throw new Error(`entry ${index} resolves outside outputDirectory`);
      }
      await mkdir(dirname(path), { recursive: true });
      await entry.getData(openOutputStream(path), { password, signal, checkSignature: true });
      onProgress?.((index + 1) / entries.length);
    }
  },
};
