import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const NULL_STORAGE = { getItem: () => null, setItem: () => {}, removeItem: () => {} };

const memoryStores = [];
const persistedStores = [];

/** Creates a store that starts empty on each launch. */
export function createMemoryStore(initialState) {
  const store = create(() => initialState);
  memoryStores.push(store);
  return store;
}

/**
 * Creates a store that is saved on the phone. When its shape changes, raise `version` and pass
 * zustand's `migrate`. `isSecret` saves it in the keychain; `isMemberData` clears it on sign-out.
 */
export function createPersistedStore(initialState, { isSecret, isMemberData, ...persistOptions }) {
  const storage = createJSONStorage(() => NULL_STORAGE);
  const store = create(
    persist(() => initialState, { ...persistOptions, storage, skipHydration: true }),
  );
  persistedStores.push({ store, isSecret, isMemberData });
  return store;
}

/** `unsavedNames` are the persisted stores whose last write failed. They still work in memory. */
export const useStorageStatusStore = createMemoryStore({ unsavedNames: [] });

function setStoreUnsaved(name, isUnsaved) {
  useStorageStatusStore.setState(({ unsavedNames }) => {
    const otherNames = unsavedNames.filter((otherName) => otherName !== name);
    return { unsavedNames: isUnsaved ? [...otherNames, name] : otherNames };
  });
}

// Callers of setState do not await the write, so its failure would be an unhandled rejection.
function trackWriteFailures(storage) {
  return {
    ...storage,
    setItem: (name, value) =>
      storage.setItem(name, value).then(
        () => setStoreUnsaved(name, false),
        () => setStoreUnsaved(name, true),
      ),
  };
}

function resetStore(store) {
  store.setState(store.getInitialState(), true);
}

/** Puts every store in its launch state: what the phone has saved, or else its initial state. */
export async function loadStores({ storage, secureStorage }) {
  memoryStores.forEach(resetStore);
  await Promise.all(
    persistedStores.map(({ store, isSecret }) => {
      // The reset must not overwrite what is saved.
      store.persist.setOptions({ storage: createJSONStorage(() => NULL_STORAGE) });
      resetStore(store);
      store.persist.setOptions({
        storage: createJSONStorage(() => trackWriteFailures(isSecret ? secureStorage : storage)),
      });
      return store.persist.rehydrate();
    }),
  );
}

export function clearMemberStores() {
  for (const { store, isMemberData } of persistedStores) {
    if (isMemberData) resetStore(store);
  }
}
