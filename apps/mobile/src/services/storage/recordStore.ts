import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod/mini';
import { serverSuffix } from '@/services/api/serverUrl';

/** One user's records of one kind, each under its own key, so that two windows never overwrite each other's. */
export interface RecordStore<T> {
  /** Leaves out, and leaves alone, any record that is damaged. */
  readAll: (userId: string) => Promise<Map<string, T>>;
  /** For records that are many and large: each comes as the function that parses it. */
  readAllLazily: (userId: string) => Promise<Map<string, () => T | undefined>>;
  write: (userId: string, id: string, value: T) => Promise<void>;
  remove: (userId: string, id: string) => Promise<void>;
  clear: (userId: string) => Promise<void>;
}

/** A cache is written this long after a change, so that a burst of events costs one write. */
export const CACHE_SAVE_DELAY_MS = 400;

/** The id of the record in a store that holds only one. */
export const SOLE_RECORD = 'current';

/** One of the API's enums. Any text passes, as a newer server has values that this app lacks. */
export function openEnum<T extends string>(): z.ZodMiniType<T> {
  return z.custom<T>((value) => typeof value === 'string');
}

export const nullableText = z.nullable(z.string());
/** For fields that records from an earlier release lack. */
export const textOrNull = z._default(nullableText, null);
export const flagOrFalse = z._default(z.boolean(), false);

const userPrefix = (userId: string): string => `sales-chat${serverSuffix()}/${userId}/`;

async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function hasRecordsOf(userId: string): Promise<boolean> {
  return (await keysUnder(userPrefix(userId))).length > 0;
}

export function parseStored<T>(schema: z.ZodMiniType<T>, json: string | null): T | undefined {
  try {
    return schema.parse(JSON.parse(json ?? ''));
  } catch {
    return undefined;
  }
}

/**
 * `schema` describes what is on disk, so it is never the API's. When `T` gains a field, the type check
 * fails until the schema has it too: give it a default (`z._default`), as older records lack it.
 * Raise `version` only for a cache, since that abandons the earlier records.
 */
export function defineRecordStore<T>(
  name: string,
  version: number,
  schema: z.ZodMiniType<T>,
): RecordStore<T> {
  const allVersions = (userId: string): string => `${userPrefix(userId)}${name}/`;
  const keyOf = (userId: string, id: string): string => `${allVersions(userId)}v${version}/${id}`;

  async function readAllLazily(userId: string): Promise<Map<string, () => T | undefined>> {
    const prefix = keyOf(userId, '');
    const keys = await keysUnder(prefix);
    const stored = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
    return new Map(stored.map(([key, json]) => [key.slice(prefix.length), () => parseStored(schema, json)]));
  }

  return {
    readAllLazily,
    async readAll(userId) {
      const records = new Map<string, T>();
      for (const [id, parse] of await readAllLazily(userId)) {
        const record = parse();
        if (record !== undefined) records.set(id, record);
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
