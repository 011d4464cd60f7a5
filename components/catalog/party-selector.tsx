import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isAdultsOnly } from '@domain/availability';
import { MAX_PARTY_SIZE, type Party } from '@domain/commission';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { useCommissionVisibility } from '@/hooks/use-commission-visibility';
import { useIsCompactWidth } from '@/hooks/use-is-compact-width';
import type { Product } from '@/store/api/catalog';

interface PartySelectorProps {
  product: Product;
  party: Party;
  onChange: (party: Party) => void;
  /** Shown inside the card, under the steppers. */
  footer?: ReactNode;
}

function PartyLabel({ label, detail }: { label: string; detail: string }) {
  return (
    <Column fill>
      <Text variant="label">{label}</Text>
      <Text variant="caption" color="textSecondary">
        {detail}
      </Text>
    </Column>
  );
}

export function PartySelector({ product, party, onChange, footer }: PartySelectorProps) {
  const { t } = useTranslation();
  const { formatPrice } = useCommissionVisibility();
  const isCompact = useIsCompactWidth();
  const { minimumAge, maximumChildAge } = product;
  const acceptsChildren = !isAdultsOnly(product);

  const describePrice = (priceMxn: number) =>
    priceMxn === 0
      ? t('catalog.party.free')
      : t('catalog.party.each', { price: formatPrice(priceMxn) });
  const childAges =
    maximumChildAge !== null &&
    t('catalog.party.childAges', { minAge: minimumAge ?? 0, maxAge: maximumChildAge });
  const childDetail = [describePrice(product.priceChildMxn), childAges]
    .filter(Boolean)
    .join(isCompact ? '\n' : ' · ');

  return (
    <Card>
      <Row>
        <PartyLabel
          label={t('catalog.party.adults')}
          detail={describePrice(product.priceAdultMxn)}
        />
        <Stepper
          label={t('catalog.party.adults')}
          value={party.adults}
          min={1}
          max={MAX_PARTY_SIZE - party.children}
          onChange={(adults) => onChange({ ...party, adults })}
        />
      </Row>
      {/* A prefilled party can hold children for an adults-only product, and must be correctable. */}
      {(acceptsChildren || party.children > 0) && (
        <Row>
          <PartyLabel
            label={t('catalog.party.children')}
            detail={acceptsChildren ? childDetail : t('catalog.tag.adults_only')}
          />
          <Stepper
            label={t('catalog.party.children')}
            value={party.children}
            min={0}
            max={acceptsChildren ? MAX_PARTY_SIZE - party.adults : 0}
            onChange={(children) =>
              onChange({ ...party, children: acceptsChildren ? children : 0 })
            }
          />
        </Row>
      )}
      {footer}
    </Card>
  );
}
