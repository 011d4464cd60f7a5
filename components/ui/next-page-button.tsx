import { useTranslation } from 'react-i18next';
import { Button } from './button';

export interface NextPageQuery {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage(): unknown;
}

/** Ends a list while its infinite `query` has another page, and retries a page that failed. */
export function NextPageButton({ query }: { query: NextPageQuery }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="text"
      label={t(query.isFetchNextPageError ? 'common.retry' : 'common.showMore')}
      // Also pending during a refetch, which `fetchNextPage` would cancel.
      isPending={query.isFetching}
      onPress={query.fetchNextPage}
    />
  );
}
