export const EVIDENCE_ERROR_MESSAGES = {
  fileTooLarge: 'File too large (max 500 MB)',
  fileEmpty: 'This file is empty.',
  fileUnreadable: 'This file could not be read. If it is stored online, download it first.',
  textTooLarge: 'Text over 25 MB is kept unchanged, but it cannot be shown or searched here.',
  textEncodingUnsupported:
    'Some characters could not be read, because this file is not UTF-8 or UTF-16 text. The file itself is unchanged.',
} as const;
