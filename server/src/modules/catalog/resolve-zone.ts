import { normalizeSearchText } from '../../domain/text.ts';

/** The spelling in `zones` of `zone`, ignoring case and accents; `zone` itself when it is new. */
export function resolveZone(zones: string[], zone: string): string {
  if (zones.includes(zone)) return zone;
  const normalizedZone = normalizeSearchText(zone);
  return zones.find((candidate) => normalizeSearchText(candidate) === normalizedZone) ?? zone;
}
