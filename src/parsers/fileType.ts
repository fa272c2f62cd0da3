import { filetypename as listSignatureNames, register } from 'magic-bytes.js';
import { MIME_TYPES_BY_KIND } from '../constants/fileFormats';
import { EVIDENCE_KINDS, EvidenceKind } from '../types/evidence';
import { splitFileName } from '../utils/fileNames';

export interface FileType {
  kind: EvidenceKind;
  mimeType: string;
  /** Lowercase, without a dot. It matches the content, which the file's own name may not. */
  extension: string;
}

export const FILE_HEADER_SIZE_BYTES = 512;

const FILE_TYPES: FileType[] = EVIDENCE_KINDS.flatMap(kind =>
  Object.entries(MIME_TYPES_BY_KIND[kind]).map(([extension, mimeType]) => ({
    kind,
    mimeType,
    extension,
  })),
);

/** The formats that share each signature, most common first. Specific signatures come first. */
const EXTENSIONS_BY_SIGNATURE: Record<string, string[]> = {
  pdf: ['pdf'],
  jpg: ['jpg'],
  png: ['png'],
  gif: ['gif'],
  webp: ['webp'],
  heif: ['heic', 'heif', 'avif'],
  avif: ['avif'],
  tif: ['tiff', 'dng'],
  tiff: ['tiff', 'dng'],
  bmp: ['bmp'],
  m4a: ['m4a'],
  mp4: ['mp4', 'm4a'],
  mov: ['mov', 'm4a'],
  '3gp': ['3gp', 'm4a'],
  webm: ['webm', 'mkv', 'weba'],
  avi: ['avi'],
  mp3: ['mp3', 'aac', 'flac'],
  aac: ['aac'],
  wav: ['wav'],
  ogg: ['ogg'],
  ogx: ['ogg', 'opus'],
  flac: ['flac'],
  aiff: ['aiff'],
  amr: ['amr'],
  zip: ['zip', 'docx', 'xlsx', 'pptx', 'odt', 'ods'],
  txt: ['txt', ...Object.keys(MIME_TYPES_BY_KIND.text)],
};

// These signatures are letters that can start a sentence: "BMW", "ID3" or "I'm free".
const TEXT_LIKE_SIGNATURES = ['bmp', 'mp3', 'mov'];

function registerSignature(name: string, signature: string, offset?: number): void {
  const hexBytes = Array.from(signature, character => `0x${character.charCodeAt(0).toString(16)}`);
  register(name, hexBytes, undefined, offset);
}

// Formats that phones write and the library lacks: voice memos, 10-bit photos and voicemail.
registerSignature('m4a', 'ftypM4A', 4);
registerSignature('heif', 'ftypheix', 4);
registerSignature('amr', '#!AMR');

function listSignatureTypes(header: Uint8Array): FileType[] {
  const isBinary = header.includes(0);
  const names = listSignatureNames(header).filter(
    name => isBinary || !TEXT_LIKE_SIGNATURES.includes(name),
  );
  const [, extensions = []] =
    Object.entries(EXTENSIONS_BY_SIGNATURE).find(([name]) => names.includes(name)) ?? [];
  return extensions.map(getTypeByExtension);
}

function getTypeByExtension(extension: string): FileType {
  return (
    FILE_TYPES.find(type => type.extension === extension) ?? {
      kind: 'file',
      mimeType: 'application/octet-stream',
      extension: extension || 'bin',
    }
  );
}

export function getFileTypeByName(fileName: string): FileType {
  return getTypeByExtension(splitFileName(fileName).extension.slice(1).toLowerCase());
}

/** The signature in `header` decides. `fileName` selects among the formats that share it. */
export function detectFileType(header: Uint8Array, fileName: string): FileType {
  const namedType = getFileTypeByName(fileName);
  const signatureTypes = listSignatureTypes(header);
  return (
    signatureTypes.find(type => type.extension === namedType.extension) ??
    signatureTypes.find(type => type.kind === namedType.kind) ??
    signatureTypes[0] ??
    namedType
  );
}
