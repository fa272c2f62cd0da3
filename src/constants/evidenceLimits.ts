export const MAX_FILE_SIZE_BYTES = 500_000_000;
/** A larger text file is kept, but not decoded: decoding holds the whole file in memory. */
export const MAX_TEXT_SIZE_BYTES = 25_000_000;
export const MAX_PASTED_TEXT_LENGTH = 200_000;
export const MAX_SOURCE_NOTE_LENGTH = 2000;
export const MAX_TAG_LENGTH = 40;
