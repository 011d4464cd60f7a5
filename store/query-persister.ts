import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PersistedClient, Persister } from '@tanstack/query-persist-client-core';
import { DAY_MS } from '@domain/calendar';

const KEY_PREFIX = 'query:';
const INDEX_KEY = `${KEY_PREFIX}index`;
/** In characters. Android's AsyncStorage cannot read a value above about 2 MB. */
const CHUNK_LENGTH = 400_000;
const MAX_QUERY_AGE_MS = 60 * DAY_MS;

/** The persisted client, with each query's data replaced by the keys of its chunks. */
type StoredIndex = PersistedClient & { chunkKeysByHash: Record<string, string[]> };

function splitIntoChunks(queryHash: string, data: unknown): [key: string, chunk: string][] {
  const json = JSON.stringify(data);
  const chunks: string[] = [];
  for (let start = 0; start < json.length;) {
    // Half of a surrogate pair would not survive storage, so a pair stays in one chunk.
    const endsInsidePair = (json.codePointAt(start + CHUNK_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + CHUNK_LENGTH + (endsInsidePair ? 1 : 0);
    chunks.push(json.slice(start, end));
    start = end;
  }
  return chunks.map((chunk, index) => [`${KEY_PREFIX}${queryHash}:${index}`, chunk]);
}

/** Stores each query under its own keys, and rewrites only the queries whose data changed. */
export function createQueryPersister(onError: (error: unknown) => void): Persister {
  let storedQueries = new Map<string, { data: unknown; chunkKeys: string[] }>();
  let pendingClient: PersistedClient | undefined;
  let lastWrite = Promise.resolve();

  async function removeKeysExcept(keptKeys: string[]) {
    const keys = await AsyncStorage.getAllKeys();
    const unusedKeys = keys.filter((key) => key.startsWith(KEY_PREFIX) && !keptKeys.includes(key));
    if (unusedKeys.length > 0) await AsyncStorage.multiRemove(unusedKeys);
  }

  async function writePendingClient() {
    const client = pendingClient;
    pendingClient = undefined;
    if (!client) return;

    const entries: [string, string][] = [];
    const nextQueries: typeof storedQueries = new Map();
    const queries = client.clientState.queries.map(({ state: { data, ...state }, ...query }) => {
      const stored = storedQueries.get(query.queryHash);
      const chunks = stored?.data === data ? undefined : splitIntoChunks(query.queryHash, data);
      entries.push(...(chunks ?? []));
      const chunkKeys = chunks?.map(([key]) => key) ?? stored?.chunkKeys ?? [];
      nextQueries.set(query.queryHash, { data, chunkKeys });
      // A failed refetch must not be restored as an error: the data is still good.
      return {
        ...query,
        state: { ...state, status: 'success', error: null, fetchFailureReason: null },
      };
    });
    const chunkKeysByHash = Object.fromEntries(
      [...nextQueries].map(([hash, { chunkKeys }]) => [hash, chunkKeys]),
    );
    const index = { ...client, clientState: { mutations: [], queries }, chunkKeysByHash };

    await AsyncStorage.multiSet([...entries, [INDEX_KEY, JSON.stringify(index)]]);
    storedQueries = nextQueries;
    await removeKeysExcept([INDEX_KEY, ...Object.values(chunkKeysByHash).flat()]);
  }

  function enqueueWrite(write: () => Promise<void>) {
    lastWrite = lastWrite.then(write).catch(onError);
    return lastWrite;
  }

  return {
    persistClient(client) {
      pendingClient = client;
      return enqueueWrite(writePendingClient);
    },

    async restoreClient() {
      const index: StoredIndex | null = JSON.parse(
        (await AsyncStorage.getItem(INDEX_KEY)) ?? 'null',
      );
      if (!index) return undefined;
      const queries = index.clientState.queries.filter(
        (query) => Date.now() - query.state.dataUpdatedAt < MAX_QUERY_AGE_MS,
      );
      await Promise.all(
        queries.map(async ({ queryHash, state }) => {
          const chunkKeys = index.chunkKeysByHash[queryHash] ?? [];
          const chunks = await AsyncStorage.multiGet(chunkKeys);
          state.data = JSON.parse(chunks.map(([, chunk]) => chunk).join(''));
          storedQueries.set(queryHash, { data: state.data, chunkKeys });
        }),
      );
      return { ...index, clientState: { mutations: [], queries } };
    },

    removeClient() {
      pendingClient = undefined;
      return enqueueWrite(() => {
        storedQueries = new Map();
        return removeKeysExcept([]);
      });
    },
  };
}
