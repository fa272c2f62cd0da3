import { z } from 'zod';
import { timestampSchema } from '../../types/dates';
import { MirroredSecret } from './mirroredSecret';

const pinVerifierSchema = z.object({
  saltHex: z.string(),
  hashHex: z.string(),
  iterationCount: z.number(),
});

const pinAttemptsSchema = z.object({
  failedAttempts: z.number(),
  lockoutUntil: timestampSchema.nullable(),
});
export type PinAttempts = z.infer<typeof pinAttemptsSchema>;

export const NO_FAILED_ATTEMPTS: PinAttempts = { failedAttempts: 0, lockoutUntil: null };

export const PIN_VERIFIER: MirroredSecret<z.infer<typeof pinVerifierSchema>> = {
  primaryName: 'pinVerifierA',
  mirrorName: 'pinVerifierB',
  schema: pinVerifierSchema,
};

export const PIN_ATTEMPTS: MirroredSecret<PinAttempts> = {
  primaryName: 'pinAttemptsA',
  mirrorName: 'pinAttemptsB',
  schema: pinAttemptsSchema,
};
