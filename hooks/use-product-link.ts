import type { Locale } from '@domain/locale';
import { buildProductLink } from '@domain/partner-page';
import { usePersonalPage } from '@/store/api/personal-page';

/** Returns the function that builds a product's public link, which names the partner's page while it is on. */
export function useProductLink() {
  const { data: page } = usePersonalPage();
  const slug = page?.isEnabled ? page.slug : undefined;
  return (product: { pageUrl: string }, locale?: Locale) =>
    buildProductLink(product.pageUrl, { slug, locale });
}
