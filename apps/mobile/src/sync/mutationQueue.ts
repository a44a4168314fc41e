import type { Mutation } from './mutations';
import { rebuildRecords } from './optimisticRecords';
import type { RecordCache } from './recordCache';
import type { SyncStore } from './syncStore';
import type { KeyValueStorage } from '../device/storage';
import { sortItems } from '../lib/collections';
import { createStoredCollection, type StoredCollection } from '../lib/storedValues';

/** Each function writes to storage first, so the screen never shows an edit that could be lost. */
export type MutationQueue = {
  addMutation: (mutation: Omit<Mutation, 'sequence'>) => void;
  replaceMutation: (mutation: Mutation) => void;
  removeMutation: (mutation: Mutation) => void;
};

function getStoredMutations(storage: KeyValueStorage): StoredCollection<Mutation> {
  return createStoredCollection(storage, 'mutations');
}

export function loadMutations(storage: KeyValueStorage): Mutation[] {
  return sortItems(getStoredMutations(storage).readAll(), (mutation) => mutation.sequence);
}

export function createMutationQueue(
  storage: KeyValueStorage,
  store: SyncStore,
  cache: RecordCache,
): MutationQueue {
  const storedMutations = getStoredMutations(storage);
  const getMutations = () => store.getState().mutations;
  let lastSequence = getMutations().at(-1)?.sequence ?? 0;

  function publishMutations(mutations: Mutation[], changedMutation: Mutation): void {
    const records = rebuildRecords(store.getState().records, [changedMutation], cache, mutations);
    store.setState({ mutations, records });
  }

  return {
    addMutation(newMutation) {
      lastSequence += 1;
      const mutation = { ...newMutation, sequence: lastSequence };
      storedMutations.write(String(mutation.sequence), mutation);
      publishMutations([...getMutations(), mutation], mutation);
    },
    replaceMutation(mutation) {
      storedMutations.write(String(mutation.sequence), mutation);
      const mutations = getMutations().map((other) =>
        other.sequence === mutation.sequence ? mutation : other,
      );
      publishMutations(mutations, mutation);
    },
    removeMutation(mutation) {
      storedMutations.remove(String(mutation.sequence));
      const mutations = getMutations().filter((other) => other.sequence !== mutation.sequence);
      publishMutations(mutations, mutation);
    },
  };
}
