import { sortBy } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '../native/keyValueStore';
import type { QueueItem } from './queueOperation';

const KEY_PREFIX = 'queue/';

/** The queue's items in sequence order, in memory and under one storage key each. */
export interface QueueStore {
  items: StoreApi<QueueItem[]>;
  findItem(itemId: string): QueueItem | undefined;
  /** Adds or replaces the item once it is stored durably. */
  saveItem(item: QueueItem): Promise<void>;
  /** Takes the item out of memory only. It is loaded again at launch unless `deleteItem` follows. */
  unloadItem(itemId: string): void;
  deleteItem(itemId: string): Promise<void>;
}

export async function openQueueStore(keyValueStore: KeyValueStore): Promise<QueueStore> {
  const keys = (await keyValueStore.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX));
  const values = await Promise.all(keys.map(key => keyValueStore.getItem(key)));
  const storedItems = values
    .filter(value => value !== null)
    .map(value => JSON.parse(value) as QueueItem);
  const items = createStore<QueueItem[]>(() => sortBy(storedItems, ['sequence']));

  const listOtherItems = (itemId: string): QueueItem[] =>
    items.getState().filter(item => item.id !== itemId);
  const unloadItem = (itemId: string): void => items.setState(listOtherItems(itemId), true);

  return {
    items,
    unloadItem,
    findItem: itemId => items.getState().find(item => item.id === itemId),
    async saveItem(item) {
      await keyValueStore.setItem(KEY_PREFIX + item.id, JSON.stringify(item));
      items.setState(sortBy([...listOtherItems(item.id), item], ['sequence']), true);
    },
    async deleteItem(itemId) {
      await keyValueStore.removeItem(KEY_PREFIX + itemId);
      unloadItem(itemId);
    },
  };
}
