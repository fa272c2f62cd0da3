import { BACKUP_FORMAT_VERSION, BackupHeader } from '../../types/backupFormat';
import { CryptoProvider } from '../../types/services/security';
import { AppError } from '../../utils/errors';

/** The manifest and every record page are stored once for each of these. */
export const COPY_SUFFIXES = ['a', 'b'];

const ITERATION_COUNT = 600_000;
const SALT_BYTE_COUNT = 16;
const CHECK_HEX_LENGTH = 16;
const VERSION_PATTERN = /^v(\d+)-[\da-f]{32}-/;
const HEADER_PATTERN = /^v1-([\da-f]{32})-([\da-f]{16})-[ab]$/;

async function derivePassword(
  crypto: CryptoProvider,
  passphrase: string,
  saltHex: string,
): Promise<{ password: string; checkHex: string }> {
  // Keyboards differ in whether they compose accented letters.
  const secret = passphrase.normalize('NFC');
  const password = await crypto.deriveKey({ secret, saltHex, iterationCount: ITERATION_COUNT });
  const checkKey = await crypto.deriveKey({ secret: password, saltHex, iterationCount: 1 });
  return { password, checkHex: checkKey.slice(0, CHECK_HEX_LENGTH) };
}

/** Derives the ZIP password of a new backup and the names of its manifest entries. */
export async function createBackupPassword(
  crypto: CryptoProvider,
  passphrase: string,
): Promise<{ password: string; manifestNames: string[] }> {
  const saltHex = crypto.createRandomHex(SALT_BYTE_COUNT);
  const { password, checkHex } = await derivePassword(crypto, passphrase, saltHex);
  const prefix = `v${BACKUP_FORMAT_VERSION}-${saltHex}-${checkHex}`;
  return { password, manifestNames: COPY_SUFFIXES.map(suffix => `${prefix}-${suffix}`) };
}

/** Tries each header, because the name of one can be damaged. */
export async function findBackupPassword(
  crypto: CryptoProvider,
  passphrase: string,
  headers: BackupHeader[],
): Promise<string> {
  for (const saltHex of new Set(headers.map(header => header.saltHex))) {
    const { password, checkHex } = await derivePassword(crypto, passphrase, saltHex);
    if (headers.some(header => header.checkHex === checkHex)) {
      return password;
    }
  }
  throw new AppError('wrongPassphrase', 'passphrase matches the checkHex of no header');
}

export function parseBackupHeaders(entryNames: string[]): BackupHeader[] {
  const headers = entryNames
    .map(entryName => HEADER_PATTERN.exec(entryName))
    .filter(match => match !== null)
    .map(([entryName, saltHex, checkHex]) => ({ entryName, saltHex, checkHex }));
  if (headers.length > 0) {
    return headers.slice(0, COPY_SUFFIXES.length);
  }
  if (entryNames.some(name => Number(VERSION_PATTERN.exec(name)?.[1]) > BACKUP_FORMAT_VERSION)) {
    throw new AppError('newerBackupFormat', 'format version exceeds BACKUP_FORMAT_VERSION');
  }
  throw new AppError('notABackup', 'no entry name matches HEADER_PATTERN');
}
