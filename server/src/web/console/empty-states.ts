import type { BaseContext } from './define-page.ts';
import type { EmptyState } from './view.ts';

/** Returns `unfilteredState`, or a state that links to `listUrl` when the query has filters. */
export function chooseEmptyState(
  { text, query }: BaseContext & { query: { limit: number } },
  listUrl: string,
  unfilteredState: EmptyState,
): EmptyState {
  const { limit: _limit, ...filters } = query;
  if (Object.values(filters).every((value) => value === undefined)) return unfilteredState;
  const { noMatchTitle, noMatchMessage, clearFilters } = text.common;
  const action = { label: clearFilters, href: listUrl };
  return { iconName: 'search', title: noMatchTitle, message: noMatchMessage, action };
}
