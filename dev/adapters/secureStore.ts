import type { SecureStore } from '../../src/adapters/secureStore';
import type { FakeStorage } from './storage';

const MAX_VALUE_LENGTH = 2048;

export function createFakeSecureStore(storage: FakeStorage): SecureStore {
  function getStorageKey(key: string): string {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`key must match [\\w.-]+, received "${key}"`);
    return `secureStore.${key}`;
  }
  return {
    getItem: async key => storage.getItem(getStorageKey(key)),
    async setItem(key, value) {
      if (value.length > MAX_VALUE_LENGTH) {
        throw new Error(`value.length must be <= ${MAX_VALUE_LENGTH}, received ${value.length}`);
      }
      storage.setItem(getStorageKey(key), value);
    },
    deleteItem: async key => storage.removeItem(getStorageKey(key)),
  };
}
