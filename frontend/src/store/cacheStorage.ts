/** Stores responses and records in chunks that stay within Android's AsyncStorage limits. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { RecordsState } from './records';
import type { BaseRecord } from './resource';
import type { ResponsesState, StoredResponse } from './responses';
import { getCacheKey, isCacheKey } from './storageKeys';

export const MAX_CHUNK_BYTES = 1_000_000;
export const MAX_TOTAL_BYTES = 4_000_000;
const MAX_RESPONSE_BYTES = 1_000_000;
/** Other workspaces keep their caches while these leave enough room for the open one. */
const MAX_OTHER_WORKSPACE_BYTES = 1_000_000;

export interface CacheState {
  records: RecordsState;
  responses: ResponsesState;
}

type Entry =
  | ['response', string, StoredResponse]
  | ['record', string, BaseRecord]
  | ['writes', string, Record<string, number>];

interface EncodedEntry {
  text: string;
  byteCount: number;
}

const encoder = new TextEncoder();
const encodedEntries = new WeakMap<object, EncodedEntry>();

function encodeEntry(entry: Entry): EncodedEntry {
  let encoded = encodedEntries.get(entry[2]);
  if (!encoded) {
    const text = JSON.stringify(entry);
    encoded = { text, byteCount: encoder.encode(text).length + 2 };
    encodedEntries.set(entry[2], encoded);
  }
  return encoded;
}

function takeWithinBudget(entries: EncodedEntry[], budget: number): EncodedEntry[] {
  let remaining = budget;
  return entries.filter(({ byteCount }) => {
    const doesFit = byteCount <= Math.min(remaining, MAX_CHUNK_BYTES);
    if (doesFit) remaining -= byteCount;
    return doesFit;
  });
}

/** Lists the entries most worth keeping first: recent responses, small tables, recent records. */
function listEntries({ records, responses }: CacheState): EncodedEntry[] {
  const responseEntries = Object.entries(responses)
    .sort(([, first], [, second]) => second.requestedAt - first.requestedAt)
    .map(([key, response]) => encodeEntry(['response', key, response]));
  const tables = Object.entries(records).map(([name, table]) => [
    encodeEntry(['writes', name, table.writtenAt]),
    ...Object.values(table.byId)
      .sort((first, second) => (first.updatedAt < second.updatedAt ? 1 : -1))
      .map((record) => encodeEntry(['record', name, record])),
  ]);
  tables.sort((first, second) => first.length - second.length);
  return [...takeWithinBudget(responseEntries, MAX_RESPONSE_BYTES), ...tables.flat()];
}

export function encodeCache(state: CacheState, budget: number): string[] {
  const chunks: string[][] = [];
  let remaining = 0;
  // Responses change most often. Placing them last leaves the earlier chunks unchanged.
  for (const { text, byteCount } of takeWithinBudget(listEntries(state), budget).reverse()) {
    if (byteCount > remaining) {
      chunks.push([]);
      remaining = MAX_CHUNK_BYTES;
    }
    chunks.at(-1)?.push(text);
    remaining -= byteCount;
  }
  return chunks.map((texts) => `[${texts.join(',')}]`);
}

export function decodeCache(chunks: string[]): CacheState {
  const state: CacheState = { records: {}, responses: {} };
  for (const [kind, key, value] of chunks.flatMap((chunk) => JSON.parse(chunk) as Entry[])) {
    if (kind === 'response') {
      state.responses[key] = value;
      continue;
    }
    const table = (state.records[key] ??= { byId: {}, writtenAt: {} });
    if (kind === 'record') table.byId[value.id] = value;
    else table.writtenAt = value;
  }
  return state;
}

async function readValues(keys: string[]): Promise<string[]> {
  return (await AsyncStorage.multiGet(keys)).map(([, text]) => text ?? '[]');
}

/** Returns the bytes that other workspaces' caches occupy, after removing them if too large. */
async function trimOtherCaches(keys: string[]): Promise<number> {
  const byteCount = encoder.encode((await readValues(keys)).join('')).length;
  if (byteCount <= MAX_OTHER_WORKSPACE_BYTES) return byteCount;
  await AsyncStorage.multiRemove(keys);
  return 0;
}

/** Removes the caches under `userPrefix` that are under none of `keptPrefixes`. */
export async function removeCaches(userPrefix: string, keptPrefixes: string[]): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys())
    .filter((key) => isCacheKey(key) && key.startsWith(userPrefix))
    .filter((key) => !keptPrefixes.some((prefix) => key.startsWith(prefix)));
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

export interface CacheStorage {
  loadedState: CacheState;
  saveCache(state: CacheState): Promise<void>;
}

export async function openCacheStorage(prefix: string): Promise<CacheStorage> {
  const keys = (await AsyncStorage.getAllKeys()).filter(isCacheKey).sort();
  const otherByteCount = await trimOtherCaches(keys.filter((key) => !key.startsWith(prefix)));
  let storedChunks = await readValues(keys.filter((key) => key.startsWith(prefix)));
  return {
    loadedState: decodeCache(storedChunks),
    async saveCache(state) {
      const chunks = encodeCache(state, MAX_TOTAL_BYTES - otherByteCount);
      const changed = chunks.flatMap((chunk, index): [string, string][] =>
        chunk === storedChunks[index] ? [] : [[getCacheKey(prefix, index), chunk]],
      );
      const unusedKeys = storedChunks.map((_, index) => getCacheKey(prefix, index));
      unusedKeys.splice(0, chunks.length);
      storedChunks = chunks;
      if (changed.length > 0) await AsyncStorage.multiSet(changed);
      if (unusedKeys.length > 0) await AsyncStorage.multiRemove(unusedKeys);
    },
  };
}
