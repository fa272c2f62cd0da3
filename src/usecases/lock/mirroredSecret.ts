import { z } from 'zod';
import { SecretName, SecretStore } from '../../types/services/storage';

/** A JSON value stored in two slots, because a kill during an iOS keychain write empties a slot. */
export interface MirroredSecret<Value> {
  primaryName: SecretName;
  mirrorName: SecretName;
  schema: z.ZodType<Value>;
}

/** Resolves null only when both slots are known to be empty. */
export async function readMirroredSecret<Value>(
  secretStore: SecretStore,
  { primaryName, mirrorName, schema }: MirroredSecret<Value>,
): Promise<Value | null> {
  const errors: unknown[] = [];
  for (const name of [primaryName, mirrorName]) {
    try {
      const json = await secretStore.get(name);
      if (json !== null) {
        return schema.parse(JSON.parse(json));
      }
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) {
    throw errors[0];
  }
  return null;
}

/** After a kill at any point, a read returns either the previous value or `value`. */
export async function writeMirroredSecret<Value>(
  secretStore: SecretStore,
  { primaryName, mirrorName }: MirroredSecret<Value>,
  value: Value,
): Promise<void> {
  const hasPrimary = (await secretStore.get(primaryName).catch(() => null)) !== null;
  // The slot that reads depend on is written last.
  for (const name of hasPrimary ? [mirrorName, primaryName] : [primaryName, mirrorName]) {
    await secretStore.set(name, JSON.stringify(value));
  }
}
