import { getCatalog } from '../../../modules/catalog/catalog-cache.ts';
import { createOptions } from '../blocks.ts';
import type { BaseContext } from '../define-page.ts';
import type { Field, RichValue } from '../view.ts';

export function toPartnerLink({ text }: BaseContext, id: string, name: string): RichValue {
  return { text: name || text.partners.unnamed, href: `/console/partners/${id}` };
}

/** The selects that narrow a list of partners. */
export async function createPartnerFilterFields(
  { dependencies, text }: BaseContext,
  query: { partnerType?: string; zone?: string },
): Promise<Field[]> {
  const { zones } = await getCatalog(dependencies);
  const zoneLabels = Object.fromEntries(zones.map((zone) => [zone, zone]));
  return [
    {
      name: 'partnerType',
      control: 'select',
      label: text.partners.type,
      value: query.partnerType,
      options: createOptions(text.partners.types, text.partners.allTypes),
    },
    {
      name: 'zone',
      control: 'select',
      label: text.common.zone,
      value: query.zone,
      options: createOptions(zoneLabels, text.common.allZones),
    },
  ];
}
