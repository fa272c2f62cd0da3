import { z } from 'zod';

export const MIN_PASSPHRASE_LENGTH = 12;
// 7-Zip refuses longer passwords for AES entries.
const MAX_ZIP_PASSWORD_LENGTH = 99;

const longSecretSchema = z
  .string()
  .refine(
    text => Array.from(text.normalize()).length >= MIN_PASSPHRASE_LENGTH,
    `Use ${MIN_PASSPHRASE_LENGTH} characters or more`,
  );

export const newPassphraseSchema = z
  .object({ passphrase: longSecretSchema, confirmation: z.string() })
  .refine(values => values.passphrase === values.confirmation, {
    path: ['confirmation'],
    message: 'The two passphrases do not match',
  });

export const existingPassphraseSchema = z.object({
  passphrase: z.string().min(1, 'Enter the passphrase'),
});

export const zipPasswordSchema = z.object({
  password: longSecretSchema
    .max(MAX_ZIP_PASSWORD_LENGTH, `Use ${MAX_ZIP_PASSWORD_LENGTH} characters or fewer`)
    // ZIP programs disagree on the encoding of a password that is not ASCII.
    .regex(/^[ -~]*$/, 'Use only A to Z, digits and simple symbols, so that any computer opens it'),
});
