import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

/** One user's records of one kind, each under its own key, so that two windows never overwrite each other's. */
export interface Shelf<T> {
  /** Leaves out, and leaves alone, any record that is damaged. */
  readAll: (userId: string) => Promise<Map<string, T>>;
  write: (userId: string, id: string, value: T) => Promise<void>;
  remove: (userId: string, id: string) => Promise<void>;
  clear: (userId: string) => Promise<void>;
}

export function parseStored<T>(schema: z.ZodType<T>, json: string | null): T | undefined {
  try {
    return schema.parse(JSON.parse(json ?? ''));
  } catch {
    return undefined;
  }
}

/** A release that changes a shape raises `version`, and reads the earlier one if it holds what people typed. */
export function defineShelf<T>(name: string, version: number, schema: z.ZodType<T>): Shelf<T> {
  const allVersions = (userId: string): string => `sales-chat/${userId}/${name}/`;
  const keyOf = (userId: string, id: string): string => `${allVersions(userId)}v${version}/${id}`;
  const keysUnder = async (prefix: string): Promise<string[]> =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

  return {
    async readAll(userId) {
      const prefix = keyOf(userId, '');
      const keys = await keysUnder(prefix);
      const records = new Map<string, T>();
      for (const [key, json] of keys.length > 0 ? await AsyncStorage.multiGet(keys) : []) {
        const record = parseStored(schema, json);
        if (record !== undefined) records.set(key.slice(prefix.length), record);
      }
      return records;
    },
    write: (userId, id, value) => AsyncStorage.setItem(keyOf(userId, id), JSON.stringify(value)),
    remove: (userId, id) => AsyncStorage.removeItem(keyOf(userId, id)),
    async clear(userId) {
      const keys = await keysUnder(allVersions(userId));
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
  };
}
