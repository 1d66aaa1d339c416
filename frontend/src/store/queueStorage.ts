/** Stores each queued edit under its own key, so that no write rewrites the whole queue. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { QueuedEdit } from './queue';
import { getQueueKey, isQueueKey } from './storageKeys';

export async function listQueueKeys(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix) && isQueueKey(key));
}

export async function loadQueue(prefix: string): Promise<QueuedEdit[]> {
  const entries = await AsyncStorage.multiGet(await listQueueKeys(prefix));
  return entries
    .flatMap(([, text]) => (text ? [JSON.parse(text) as QueuedEdit] : []))
    .sort((first, second) => first.sequence - second.sequence);
}

export interface QueueWriter {
  /** Resolves once storage holds `queue`. After a rejection, the next call writes what is left. */
  saveQueue(queue: QueuedEdit[]): Promise<void>;
}

export function createQueueWriter(prefix: string, loadedQueue: QueuedEdit[]): QueueWriter {
  let storedQueue = loadedQueue;
  let lastWrite = Promise.resolve();

  async function writeDifference(queue: QueuedEdit[]): Promise<void> {
    const storedEdits = new Set(storedQueue);
    const sequences = new Set(queue.map((edit) => edit.sequence));
    const changed = queue.filter((edit) => !storedEdits.has(edit));
    const removed = storedQueue.filter((edit) => !sequences.has(edit.sequence));
    const getKey = (edit: QueuedEdit) => getQueueKey(prefix, edit.sequence);
    if (changed.length > 0) {
      await AsyncStorage.multiSet(changed.map((edit) => [getKey(edit), JSON.stringify(edit)]));
    }
    if (removed.length > 0) await AsyncStorage.multiRemove(removed.map(getKey));
    storedQueue = queue;
  }

  return {
    saveQueue(queue) {
      const writeQueue = () => writeDifference(queue);
      lastWrite = lastWrite.then(writeQueue, writeQueue);
      return lastWrite;
    },
  };
}
