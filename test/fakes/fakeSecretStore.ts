import { SecretName, SecretStore } from '../../src/types/services/storage';

export function createFakeSecretStore(): SecretStore {
  const secrets = new Map<SecretName, string>();
  return {
    get: async name => secrets.get(name) ?? null,
    async set(name, value) {
      secrets.set(name, value);
    },
    clear: async () => secrets.clear(),
  };
}
