import { Unsubscribe } from './system';

export interface PickedFile {
  /** Opaque to everything except `Pickers`. For a camera photo it stays valid after a restart. */
  uri: string;
  fileName: string | null;
  sizeBytes: number | null;
}

/**
 * A cancelled picker resolves with no files. Denied access rejects with an AppError whose code is
 * `cameraDenied` or `libraryDenied`.
 */
export interface Pickers {
  pickMedia(): Promise<PickedFile[]>;
  takePhoto(): Promise<PickedFile[]>;
  pickDocuments(options: { allowMultiple: boolean }): Promise<PickedFile[]>;
  /** Reports files sent by "Open in Daybinder", including those that launched the app. */
  subscribeToIncomingFiles(listener: (files: PickedFile[]) => void): Unsubscribe;
  /** Can be repeated until the file is released. A failure can leave a partial file. */
  copyPickedFile(file: PickedFile, destinationPath: string): Promise<void>;
  /** Deletes the picker's temporary copy, if one remains. Never touches the user's original. */
  releasePickedFile(file: PickedFile): Promise<void>;
}

/** A JPEG in a cache directory. The caller moves or deletes it. */
export interface GeneratedImage {
  path: string;
  width: number;
  height: number;
}

/** Both methods reject when the source cannot be decoded. */
export interface ImageResizer {
  /** Applies the EXIF orientation, keeps the aspect ratio, drops metadata and never enlarges. */
  resizeImage(options: {
    sourcePath: string;
    maxWidth: number;
    /** From 0 to 100. */
    quality: number;
  }): Promise<GeneratedImage>;
  extractVideoFrame(sourcePath: string): Promise<GeneratedImage>;
}

export interface ShareSheet {
  /** Every path must be inside the cache directory. The outcome is not reported. */
  openSheet(options: { paths: string[]; mimeType: string }): Promise<void>;
}
