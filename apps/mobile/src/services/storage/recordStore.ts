import AsyncStorage from '@react-native-async-storage/async-storage';
import { throttle, type ThrottledFunction } from 'es-toolkit/function/throttle';
import { Platform } from 'react-native';
import type * as z from 'zod/mini';
import { dataEpoch } from '@/services/api/client';
import { serverSuffix } from '@/services/api/serverUrl';
import { bestEffort } from '@/utils/errors';
import manifest from '../../../package.json';

/** One user's records of one kind, each under its own key, so that two windows never overwrite each other's. */
interface RecordStore<T> {
  /** Leaves out, and leaves alone, any record that is damaged. */
  readAll: (userId: string) => Promise<Map<string, T>>;
  read: (userId: string, id: string) => Promise<T | undefined>;
  write: (userId: string, id: string, value: T) => Promise<void>;
  remove: (userId: string, id: string) => Promise<void>;
  clear: (userId: string) => Promise<void>;
  /** Reports each change that another tab of the browser makes. Gives the function that stops it. */
  watch: (userId: string, onChange: () => void) => () => void;
}

/** The id of the record in a store that holds only one. */
export const SOLE_RECORD = 'current';

/** A hash of the API's cached shapes, for builds between two releases. A test fails until it is current. */
export const CACHED_SHAPES = 'c381e68f';

/** Releases before 0.3 gave each cache a folder of its own. */
const CACHE_FOLDERS = /^(cache|inbox|history|team|channels|saved-replies)\//;

const SAVE_DELAY_MS = 400;

const userPrefix = (userId: string): string => `sales-chat${serverSuffix()}/${userId}/`;

/** Its name is the stamp: another build, or the same one after a restore of the server, looks elsewhere. */
const cacheFolder = (): string => `cache/${manifest.version}-${CACHED_SHAPES}-${dataEpoch()}/`;

async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

async function removeKeys(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

export async function hasRecordsOf(userId: string): Promise<boolean> {
  return (await keysUnder(userPrefix(userId))).length > 0;
}

/** Gives undefined for what is damaged. With no schema, any JSON is trusted. */
export function parseStored<T>(schema: z.ZodMiniType<T> | undefined, json: string | null): T | undefined {
  try {
    const value: unknown = JSON.parse(json ?? '');
    return schema ? schema.parse(value) : (value as T);
  } catch {
    return undefined;
  }
}

function storeIn<T>(folder: () => string, schema?: z.ZodMiniType<T>): RecordStore<T> {
  const keyOf = (userId: string, id: string): string => userPrefix(userId) + folder() + id;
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
    read: async (userId, id) => parseStored(schema, await AsyncStorage.getItem(keyOf(userId, id))),
    write: (userId, id, value) => AsyncStorage.setItem(keyOf(userId, id), JSON.stringify(value)),
    remove: (userId, id) => AsyncStorage.removeItem(keyOf(userId, id)),
    clear: async (userId) => removeKeys(await keysUnder(keyOf(userId, ''))),
    watch(userId, onChange) {
      if (Platform.OS !== 'web') return () => undefined;
      const listener = ({ key }: StorageEvent): unknown => key?.startsWith(keyOf(userId, '')) && onChange();
      window.addEventListener('storage', listener);
      return () => window.removeEventListener('storage', listener);
    },
  };
}

/**
 * For what must outlive an upgrade. `schema` describes what is on disk, so it is never the API's. When `T`
 * gains a field, give it a default in the schema (`z._default`), as older records lack it.
 */
export function defineRecordStore<T>(name: string, schema: z.ZodMiniType<T>): RecordStore<T> {
  return storeIn(() => `${name}/v1/`, schema);
}

/** For what the server can give again. It needs no schema, as only the build that wrote it can find it. */
export function defineCache<T>(name: string): RecordStore<T> {
  return storeIn(() => `${cacheFolder()}${name}/`);
}

/** With `keepCurrent`, only the caches that have another stamp. */
export async function deleteCaches(userId: string, { keepCurrent = false } = {}): Promise<void> {
  const prefix = userPrefix(userId);
  const caches = (await keysUnder(prefix)).filter((key) => CACHE_FOLDERS.test(key.slice(prefix.length)));
  await removeKeys(keepCurrent ? caches.filter((key) => !key.startsWith(prefix + cacheFolder())) : caches);
}

/** Saves a moment after it is called, so that a burst of changes costs one write. */
export function delayedSave<Args extends unknown[]>(
  save: (...args: Args) => Promise<unknown>,
): ThrottledFunction<(...args: Args) => void> {
  return throttle((...args: Args) => void bestEffort(save(...args)), SAVE_DELAY_MS, { edges: ['trailing'] });
}

/** Writes or removes the record of each id whose value is no longer the one that was `saved`. */
export function saveChanges<Value, T>(
  store: RecordStore<T>,
  userId: string,
  { saved, current }: Record<'saved' | 'current', ReadonlyMap<string, Value>>,
  toRecord: (value: Value, id: string) => T,
): Promise<unknown> {
  const removed = [...saved.keys()].filter((id) => !current.has(id));
  const changed = [...current].filter(([id, value]) => value !== saved.get(id));
  return Promise.all([
    ...removed.map((id) => store.remove(userId, id)),
    ...changed.map(([id, value]) => store.write(userId, id, toRecord(value, id))),
  ]);
}
