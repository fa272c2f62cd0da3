import fc from 'fast-check';
import { z } from 'zod';
import { createFakeSecretStore } from '../../../test/fakes/fakeSecretStore';
import { SecretName, SecretStore } from '../../types/services/storage';
import { MirroredSecret, readMirroredSecret, writeMirroredSecret } from './mirroredSecret';

const SECRET: MirroredSecret<number> = {
  primaryName: 'pinVerifierA',
  mirrorName: 'pinVerifierB',
  schema: z.number(),
};
const STEPS_PER_WRITE = 4;

/** Deletes and then adds, as iOS does, and rejects once `stepCount` of those steps have run. */
function createInterruptedStore(secrets: Map<SecretName, string>, stepCount: number): SecretStore {
  let remainingStepCount = stepCount;
  function runStep(step: () => void) {
    if (remainingStepCount === 0) {
      throw new Error('process killed');
    }
    remainingStepCount -= 1;
    step();
  }
  return {
    ...createFakeSecretStore(secrets),
    async set(name, value) {
      runStep(() => secrets.delete(name));
      runStep(() => secrets.set(name, value));
    },
  };
}

test('holds the old or the new value after any series of interrupted writes', async () => {
  const stepCounts = fc.array(fc.nat(STEPS_PER_WRITE), { minLength: 4 });
  await fc.assert(
    fc.asyncProperty(stepCounts, async counts => {
      const secrets = new Map<SecretName, string>();
      const store = createFakeSecretStore(secrets);
      await writeMirroredSecret(store, SECRET, -1);

      for (const [newValue, stepCount] of counts.entries()) {
        const oldValue = await readMirroredSecret(store, SECRET);
        const interruptedStore = createInterruptedStore(secrets, stepCount);
        const expectedValues = await writeMirroredSecret(interruptedStore, SECRET, newValue).then(
          () => [newValue],
          () => [oldValue, newValue],
        );
        expect(expectedValues).toContain(await readMirroredSecret(store, SECRET));
      }
    }),
  );
});

test('reads the mirror when the primary slot is unreadable', async () => {
  const store = createFakeSecretStore();
  await writeMirroredSecret(store, SECRET, 7);
  jest.spyOn(store, 'get').mockRejectedValueOnce(new Error('keystore failure'));

  expect(await readMirroredSecret(store, SECRET)).toBe(7);
});

test('does not report an unreadable secret as missing', async () => {
  const store = createFakeSecretStore();
  jest.spyOn(store, 'get').mockRejectedValueOnce(new Error('keystore failure'));

  await expect(readMirroredSecret(store, SECRET)).rejects.toThrow('keystore failure');
});
