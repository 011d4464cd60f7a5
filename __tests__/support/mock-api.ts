import MockAdapter from 'axios-mock-adapter';
import { http } from '@/store/api/http';

/** Answers the app's requests; a route without a handler gets a 404. */
export const mockApi = new MockAdapter(http);

/** The JSON bodies that the app sent to `url`, oldest first. */
export function getRequestBodies(method: 'post' | 'put' | 'patch', url: string): unknown[] {
  return mockApi.history[method]
    .filter((request) => request.url === url)
    .map((request) => JSON.parse(request.data ?? 'null'));
}

export function createPage<Item>(items: Item[]) {
  return { items, nextCursor: null };
}
