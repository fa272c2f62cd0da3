import { BlobReader, Entry, ZipReader, ZipWriter } from '@zip.js/zip.js';
import { Archiver } from '../../src/types/services/archive';

export interface ZipFileSystem {
  /** Returns the paths of all files in the tree, relative to `directory`. */
  listFiles(directory: string): Promise<string[]>;
  readFile(path: string): Promise<Blob>;
  createDirectory(path: string): Promise<unknown>;
  openOutputStream(path: string): Promise<WritableStream>;
}

function isContainedPath(entryName: string): boolean {
  return !entryName.startsWith('/') && !entryName.split(/[/\\]/).includes('..');
}

/** The zip.js stand-in for the phone's archiver, in Node and in the browser. */
export function createZipArchiver(fileSystem: ZipFileSystem): Archiver {
  async function readEntries(archivePath: string): Promise<Entry[]> {
    const reader = new BlobReader(await fileSystem.readFile(archivePath));
    // The phone's library lists an entry such as `../x` and refuses only to extract it.
    const options = { filenameValidation: 'tolerant', useWebWorkers: false } as const;
    return new ZipReader(reader, options).getEntries();
  }

  /** Closes the file after a failure too, because the browser cannot delete an open file. */
  async function writeOutput(
    path: string,
    write: (stream: WritableStream) => Promise<unknown>,
  ): Promise<void> {
    const writer = (await fileSystem.openOutputStream(path)).getWriter();
    try {
      await write(new WritableStream({ write: chunk => writer.write(chunk) }));
    } finally {
      await writer.close();
    }
  }

  return {
    async createArchive({ sourceDirectory, archivePath, password, signal, onProgress }) {
      const names = await fileSystem.listFiles(sourceDirectory);
      await writeOutput(archivePath, async stream => {
        const writer = new ZipWriter(stream, { password, signal, level: 0, useWebWorkers: false });
        for (const [index, name] of names.entries()) {
          const file = await fileSystem.readFile(`${sourceDirectory}/${name}`);
          await writer.add(name, new BlobReader(file));
          onProgress?.((index + 1) / names.length);
        }
        await writer.close();
      });
    },

    async listEntries(archivePath) {
      return (await readEntries(archivePath)).map(entry => ({
        name: entry.filename,
        isDirectory: entry.directory,
        sizeBytes: entry.uncompressedSize,
      }));
    },

    async extractArchive(options) {
      const { archivePath, outputDirectory, entryNames, password, signal, onProgress } = options;
      const entries = await readEntries(archivePath);
      for (const [index, entry] of entries.entries()) {
        if (entry.directory || (entryNames && !entryNames.includes(entry.filename))) {
          continue;
        }
        if (!isContainedPath(entry.filename)) {
          throw new Error(`entry ${index} resolves outside outputDirectory`);
        }
        const path = `${outputDirectory}/${entry.filename}`;
        await fileSystem.createDirectory(path.slice(0, path.lastIndexOf('/')));
        await writeOutput(path, stream =>
          entry.getData(stream, { password, signal, checkSignature: true }),
        );
        onProgress?.((index + 1) / entries.length);
      }
    },
  };
}
