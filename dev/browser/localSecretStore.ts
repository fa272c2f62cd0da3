import { SECRET_NAMES, SecretStore } from '../../src/types/services/storage';

export const localSecretStore: SecretStore = {
  get: async name => localStorage.getItem(name),
  set: async (name, value) => localStorage.setItem(name, value),
  clear: async () => SECRET_NAMES.forEach(name => localStorage.removeItem(name)),
};
