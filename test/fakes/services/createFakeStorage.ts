import type { KeyValueStorage } from '../../../src/services/KeyValueStorage';
import { countUtf8Bytes } from '../countUtf8Bytes';
import type { FakeProcess } from '../createFakeProcess';

/** SQLite's variable limit and Android's cursor window, applied to both platforms. */
const MAX_KEY_COUNT = 999;
const MAX_VALUE_BYTES = 2 * 1024 * 1024;
const MAX_BYTES_PER_CODE_UNIT = 3;

function assertKeyCount(keys: string[]): void {
  if (keys.length > MAX_KEY_COUNT) {
    throw new Error(
      `Too many SQL variables: ${keys.length} keys exceed ${MAX_KEY_COUNT}`,
    );
  }
}

export function createFakeStorage({
  state,
  defineCall,
}: FakeProcess): KeyValueStorage {
  function readValue(key: string): string | null {
    const value = state.storage[key] ?? null;
    if (
      value !== null &&
      value.length * MAX_BYTES_PER_CODE_UNIT > MAX_VALUE_BYTES &&
      countUtf8Bytes(value) > MAX_VALUE_BYTES
    ) {
      throw new Error(`The value of "${key}" exceeds ${MAX_VALUE_BYTES} bytes`);
    }
    return value;
  }

  return {
    getAllKeys: defineCall('storage.getAllKeys', () =>
      Object.keys(state.storage),
    ),
    getMany: defineCall('storage.getMany', keys => {
      assertKeyCount(keys);
      return Object.fromEntries(keys.map(key => [key, readValue(key)]));
    }),
    setMany: defineCall('storage.setMany', entries => {
      assertKeyCount(Object.keys(entries));
      Object.assign(state.storage, entries);
    }),
    removeMany: defineCall('storage.removeMany', keys => {
      assertKeyCount(keys);
      keys.forEach(key => delete state.storage[key]);
    }),
  };
}
