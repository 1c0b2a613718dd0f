import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import { createMutex, logFailure } from '../async';
import { parseJson } from './parseJson';

export type ReadonlyStore<Value> = Pick<StoreApi<Value>, 'getState' | 'getInitialState' | 'subscribe'>;

export interface PersistedStore<Value> extends ReadonlyStore<Value> {
  /** True when the stored value could not be read, and the state started as `initialState`. */
  readonly wasUnreadable: boolean;
  /** Changes the state at once. Resolves to false when the write failed; the next update writes it again. */
  updateState(getNextState: (state: Value) => Value): Promise<boolean>;
}

export interface StoreDefinition<Value> {
  key: string;
  /** The format version. A release that raises it must add a migration from every earlier one. */
  version: number;
  schema: z.ZodType<Value>;
  initialState: Value;
}

export type StorageFailure = 'read' | 'write';
export type LoadStore = <Value>(definition: StoreDefinition<Value>) => Promise<PersistedStore<Value>>;

/** Each store has its own key, so one unreadable value leaves the others untouched. */
export function createStoreLoader(
  storage: KeyValueStorage,
  onFailure: (failure: StorageFailure) => void,
): LoadStore {
  async function readState<Value>({
    key,
    version,
    schema,
    initialState,
  }: StoreDefinition<Value>): Promise<Value> {
    const json = await storage.getItem(key);
    if (json === null) return initialState;
    const envelope = parseJson(json, z.object({ version: z.literal(version), data: z.unknown() }));
    if (!envelope) throw new Error(`Stored value is not an envelope with version=${version}`);
    return schema.parse(envelope.data);
  }

  async function backUpValue(key: string): Promise<void> {
    const json = await storage.getItem(key);
    if (json !== null) await storage.setItem(`${key}.unreadable.${Date.now()}`, json);
  }

  return async (definition) => {
    const { key, version } = definition;
    let needsBackup = false;
    const storedState = await readState(definition).catch((error: unknown) => {
      needsBackup = true;
      logFailure(`Reading key=${key}`, error);
      onFailure('read');
      return definition.initialState;
    });
    const { setState, ...store } = createStore<typeof definition.initialState>(() => storedState);
    const runExclusive = createMutex();

    async function writeState(): Promise<boolean> {
      try {
        if (needsBackup) await backUpValue(key);
        needsBackup = false;
        await storage.setItem(key, JSON.stringify({ version, data: store.getState() }));
        return true;
      } catch (error) {
        logFailure(`Writing key=${key}`, error);
        onFailure('write');
        return false;
      }
    }

    return {
      ...store,
      wasUnreadable: needsBackup,
      updateState(getNextState) {
        setState(getNextState(store.getState()), true);
        return runExclusive(writeState);
      },
    };
  };
}
