import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { Archiver } from '../../src/types/services/archive';
import { listFilesRecursively } from '../fixtures/testFiles';

/** Returns null for a real ZIP file. */
function readJsonEntries(archivePath: string) {
  const text = readFileSync(archivePath, 'utf8');
  if (text.startsWith('PK')) {
    return null;
  }
  const entries: { name: string; base64: string }[] = JSON.parse(text);
  return entries.map(({ name, base64 }) => ({ name, bytes: Buffer.from(base64, 'base64') }));
}

/** Writes archives as unencrypted JSON, because AES ZIP would take most of a sequence's time. */
export function createJsonArchiver(zipArchiver: Archiver): Archiver {
  return {
    async createArchive({ archivePath, sourceDirectory }) {
      const entries = listFilesRecursively(sourceDirectory).map(path => ({
        name: relative(sourceDirectory, path),
        base64: readFileSync(path, 'base64'),
      }));
      writeFileSync(archivePath, JSON.stringify(entries));
    },

    async listEntries(archivePath) {
      const entries = readJsonEntries(archivePath);
      return entries === null
        ? zipArchiver.listEntries(archivePath)
        : entries.map(({ name, bytes }) => ({ name, isDirectory: false, sizeBytes: bytes.length }));
    },

    async extractArchive(options) {
      const { archivePath, outputDirectory, entryNames } = options;
      const entries = readJsonEntries(archivePath);
      if (entries === null) {
        return zipArchiver.extractArchive(options);
      }
      for (const { name, bytes } of entries) {
        if (entryNames === undefined || entryNames.includes(name)) {
          const path = join(outputDirectory, name);
          mkdirSync(dirname(path), { recursive: true });
          writeFileSync(path, bytes);
        }
      }
    },
  };
}
