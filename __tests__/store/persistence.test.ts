import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { DAY_MS } from '@domain/calendar';
import { PERSISTED, queryClient, restoreQueries } from '@/store/query-client';
import { endSession } from '@/store/session';

const readStoredValues = async () =>
  (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, value]) => value);

/** Fetches `data` into a persisted query and waits until it is on disk. */
async function persistData(data) {
  const stopSaving = await restoreQueries();
  await queryClient.fetchQuery({ queryKey: ['catalog'], queryFn: () => data, ...PERSISTED });
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('query:["catalog"]:0')).not.toBeNull(),
  );
  return stopSaving;
}

async function persistAndClearMemory(data) {
  (await persistData(data))();
  queryClient.clear();
}

afterEach(() => jest.useRealTimers());

describe('the persisted cache', () => {
  it('restores data that is weeks old', async () => {
    await persistAndClearMemory(['Catamarán']);
    jest.useFakeTimers({ now: Date.now() + 30 * DAY_MS, advanceTimers: true });
    (await restoreQueries())();
    expect(queryClient.getQueryData(['catalog'])).toEqual(['Catamarán']);
  });

  it('restores a query that spans several stored values', async () => {
    const text = 'ñ🌊'.repeat(500_000);
    await persistAndClearMemory(text);
    (await restoreQueries())();
    expect(queryClient.getQueryData(['catalog']) === text).toBe(true);
  });

  it("keeps each stored value under Android's 2 MB limit", async () => {
    await persistAndClearMemory('🌊'.repeat(2_000_000));
    const byteCounts = (await readStoredValues()).map((value) => Buffer.byteLength(value));
    expect(Math.max(...byteCounts)).toBeLessThan(2_000_000);
  });

  it('never stores a query that is not marked as persisted', async () => {
    await queryClient.fetchQuery({
      queryKey: ['payout-profile'],
      queryFn: () => 'secret',
      gcTime: Infinity,
    });
    (await persistData('public'))();
    expect((await readStoredValues()).join()).not.toContain('secret');
  });

  it('is erased on sign-out', async () => {
    const stopSaving = await persistData('Emily Carter');
    await endSession();
    stopSaving();
    expect((await readStoredValues()).join()).not.toContain('Emily');
  });
});
