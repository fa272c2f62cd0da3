import { SecretName, SecretStore } from '../../src/types/services/storage';

export function createFakeSecretStore(secrets = new Map<SecretName, string>()): SecretStore {
  return {
    get: async name => secrets.get(name) ?? null,
    async set(name, value) {
      secrets.set(name, value);
    },
    clear: async () => secrets.clear(),
  };
}
