import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hasSeatsFor, isAdultsOnly } from '@domain/availability';
import { countSeats, type Party } from '@domain/commission';
import type { SalePrefill } from '@/app/navigation/routes';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useEarnings } from '@/hooks/use-earnings';
import { useStartSale } from '@/hooks/use-start-sale';
import type { Product, SlotAvailability } from '@/store/api/catalog';
import { PartySelector } from '../party-selector';
import { BookingDetails } from './booking-details';
import { CommissionPreview } from './commission-preview';
import { Inclusions } from './inclusions';
import { MeetingPoint } from './meeting-point';
import { NextDepartures } from './next-departures';
import { ProductActions } from './product-actions';
import { ProductFooter } from './product-footer';
import { ProductGallery, useGalleryHeight } from './product-gallery';
import { ListSection, ProductSection } from './product-section';
import { ProductTitle } from './product-title';
import { SellingTips } from './selling-tips';
import { SimilarProducts } from './similar-products';

const DEFAULT_ADULT_COUNT = 2;

interface ProductDetailsProps {
  product: Product;
  prefill: SalePrefill | undefined;
  offlineBanner: ReactNode;
  onOpenPhoto: (index: number) => void;
  onOpenProduct: (productId: string, prefill: SalePrefill) => void;
}

export function ProductDetails({
  product,
  prefill,
  offlineBanner,
  onOpenPhoto,
  onOpenProduct,
}: ProductDetailsProps) {
  const { t } = useTranslation();
  const startSale = useStartSale();
  const [party, setParty] = useState<Party>({
    adults: prefill?.adults ?? DEFAULT_ADULT_COUNT,
    children: isAdultsOnly(product) ? 0 : (prefill?.children ?? 0),
  });
  const [chosenDeparture, setChosenDeparture] = useState<SlotAvailability>();
  const hasRoom = hasSeatsFor(chosenDeparture?.remainingSeatCount ?? null, countSeats(party));
  const departure =
    chosenDeparture && hasRoom
      ? { date: chosenDeparture.date, slot: chosenDeparture.slot }
      : undefined;
  const [isPastGallery, setPastGallery] = useState(false);
  const earnings = useEarnings()(product, party);
  const actionsBottom = useSafeAreaInsets().top + sizes.touchTarget + spacing.lg;
  const galleryEndOffset = useGalleryHeight() - radii.sheet - actionsBottom;

  return (
    <View style={styles.screen}>
      <ProductActions product={product} isSolid={isPastGallery} />
      <ScrollView
        tabIndex={0}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setPastGallery(nativeEvent.contentOffset.y > galleryEndOffset)
        }
      >
        <ProductGallery product={product} onOpen={onOpenPhoto} />
        <Column gap="xl" style={styles.content}>
          <Column gap="lg">
            <ProductTitle product={product} />
            {offlineBanner}
            <PartySelector
              product={product}
              party={party}
              onChange={setParty}
              footer={<CommissionPreview earnings={earnings} />}
            />
          </Column>
          <Inclusions inclusions={product.inclusions} />
          <NextDepartures
            productId={product.id}
            party={party}
            fromDate={prefill?.date}
            selectedDeparture={departure}
            onSelect={setChosenDeparture}
          />
          <ProductSection title={t('catalog.product.about')}>
            <Text variant="input" color="neutral" selectable>
              {product.description}
            </Text>
          </ProductSection>
          <SellingTips tips={product.sellingTips} />
          <ListSection
            title={t('catalog.product.notIncluded')}
            items={product.exclusions}
            icon="close-circle-outline"
            iconColor="textSecondary"
          />
          <ListSection
            title={t('catalog.product.whatToBring')}
            items={product.whatToBring}
            icon="checkmark-circle-outline"
            iconColor="primary"
          />
          <BookingDetails product={product} />
          <MeetingPoint product={product} />
          <SimilarProducts
            product={product}
            onSelect={({ id }) => onOpenProduct(id, { ...prefill, ...party })}
          />
        </Column>
      </ScrollView>
      <ProductFooter
        earnings={earnings}
        party={party}
        departure={departure}
        onCreateSale={() =>
          startSale({ productId: product.id, prefill: { ...prefill, ...party, ...departure } })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    marginTop: -radii.sheet,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xl,
    paddingBottom: spacing.xxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
});
