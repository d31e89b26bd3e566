import { shallowEqual } from 'react-redux';
import type { Services } from '../../services';
import { reportError } from '../../utils/telemetry';
import type { AppStore, RootState } from '../createStore';
import {
  loadFailed,
  loadSucceeded,
  newerVersionFound,
  PERSISTED_SLICE_NAMES,
  retryRequested,
  writeEnded,
} from '../persistenceSlice';
import { readEntries, writeChanges } from './storageAccess';
import { parseEntries, serializeState } from './storageFormat';
import type { StorageEntries } from './storageKeys';

function listPersistedValues(state: RootState): unknown[] {
  return [
    ...PERSISTED_SLICE_NAMES.map(name => state[name]),
    state.persistence.quarantine,
    state.persistence.corruptKinds,
  ];
}

/**
 * Loads stored data into `store`, then writes each change. It uses no timer,
 * because timers stop when the activity pauses. `onSaved` receives the stored
 * state after each successful load or write.
 */
export function startPersistence(
  store: AppStore,
  services: Services,
  onSaved: (state: RootState) => void,
): void {
  /** What storage holds. Null until a load succeeds, which rules out any write. */
  let storedEntries: StorageEntries | null = null;
  let attemptedValues: unknown[] = [];
  let isBusy = false;

  /** Resolves to the stored state, or to null when nothing was loaded. */
  async function loadState(): Promise<RootState | null> {
    const entries = await readEntries(services.storage);
    if (!entries) {
      store.dispatch(newerVersionFound());
      return null;
    }
    const data = parseEntries(entries);
    store.dispatch(loadSucceeded(data));
    storedEntries = entries;
    return { ...store.getState(), ...data.slices };
  }

  /** Resolves to the stored state, or to null when nothing had changed. */
  async function saveState(entries: StorageEntries): Promise<RootState | null> {
    const state = store.getState();
    const hasWritten = await writeChanges(
      services.storage,
      entries,
      serializeState(state),
    );
    store.dispatch(writeEnded({ hasFailed: false }));
    return hasWritten ? state : null;
  }

  function reportFailure(error: unknown): null {
    reportError(services, error);
    store.dispatch(
      storedEntries ? writeEnded({ hasFailed: true }) : loadFailed(),
    );
    return null;
  }

  /** Runs one operation at a time, since storage does not order concurrent calls. */
  async function syncStorage(): Promise<void> {
    if (isBusy) {
      return;
    }
    const state = store.getState();
    const values = listPersistedValues(state);
    if (
      shallowEqual(values, attemptedValues) &&
      !state.persistence.isRetrying
    ) {
      return;
    }

    isBusy = true;
    attemptedValues = values;
    const operation = storedEntries ? saveState(storedEntries) : loadState();
    const savedState = await operation.catch(reportFailure);
    isBusy = false;

    // Writes the changes that were dispatched during the operation.
    syncStorage();
    if (savedState) {
      onSaved(savedState);
    }
  }

  store.subscribe(syncStorage);
  services.device.onForegroundChange(() => store.dispatch(retryRequested()));
  syncStorage();
}
