import type { Config } from '../../config.ts';

export function buildPagePath({ slug }: { slug: string }): string {
  return `/with/${slug}`;
}

export function buildPageLinks(config: Config, page: { slug: string }) {
  const url = `${config.PUBLIC_URL}${buildPagePath(page)}`;
  return { url, cardUrl: `${url}/card` };
}
