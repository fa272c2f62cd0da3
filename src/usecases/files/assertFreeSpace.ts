import { FileStore } from '../../types/services/storage';
import { AppError } from '../../utils/errors';

// The reported free space includes reserved blocks on Android, and the database needs room too.
export const FREE_SPACE_MARGIN_BYTES = 50_000_000;

/** Call it before a write, and again after a failed one: the platforms' error codes are unreliable. */
export async function assertFreeSpace(fileStore: FileStore, requiredBytes: number): Promise<void> {
  const freeBytes = await fileStore.getFreeBytes();
  if (freeBytes < requiredBytes + FREE_SPACE_MARGIN_BYTES) {
    throw new AppError(
      'notEnoughStorage',
      `freeBytes ${freeBytes} is below requiredBytes ${requiredBytes} plus FREE_SPACE_MARGIN_BYTES`,
    );
  }
}
