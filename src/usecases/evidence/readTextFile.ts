import { MAX_TEXT_SIZE_BYTES } from '../../constants/evidenceLimits';
import { decodeText } from '../../parsers/decodeText';
import { splitPassages } from '../../parsers/splitPassages';
import { AppDependencies } from '../../types/dependencies';
import { AppError } from '../../utils/errors';

export interface TextFileContent {
  passages: string[];
  hasUnsupportedEncoding: boolean;
}

export async function readTextFile(
  { fileStore }: AppDependencies,
  path: string,
): Promise<TextFileContent> {
  const sizeBytes = await fileStore.getFileSize(path);
  if (sizeBytes > MAX_TEXT_SIZE_BYTES) {
    throw new AppError('textTooLarge', `sizeBytes ${sizeBytes} exceeds MAX_TEXT_SIZE_BYTES`);
  }
  const { text, hasUnsupportedEncoding } = decodeText(await fileStore.readBytes(path));
  return { passages: splitPassages(text), hasUnsupportedEncoding };
}
