import { notifyManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { queryClient } from '@/store/query-client';

const countRequests = () => queryClient.isFetching() + queryClient.isMutating();

/** Waits until no request is in flight and every result has been rendered. */
export async function waitForQueries(): Promise<void> {
  do {
    await waitFor(() => expect(countRequests()).toBe(0));
    // Results reach components through this queue, in order, and can mount further queries.
    const onFlushed = jest.fn();
    notifyManager.schedule(onFlushed);
    await waitFor(() => expect(onFlushed).toHaveBeenCalled());
  } while (countRequests() > 0);
}
