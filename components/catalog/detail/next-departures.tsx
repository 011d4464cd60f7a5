import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type Departure, hasSeatsFor } from '@domain/availability';
import { countSeats, type Party } from '@domain/commission';
import { Banner } from '@/components/ui/banner';
import { ChipRow } from '@/components/ui/chip';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { useDateFormat } from '@/hooks/use-date-format';
import { useIsOnline } from '@/hooks/use-is-online';
import { type SlotAvailability, useAvailability } from '@/store/api/catalog';
import { playSelectionHaptic } from '@/utils/haptics';
import { ProductSection } from './product-section';

const MAX_DEPARTURE_COUNT = 10;
const MAX_LOW_SEAT_COUNT = 8;
const CARD_HEIGHT = 80;

interface DepartureCardProps {
  departure: SlotAvailability;
  isSelected: boolean;
  onPress: () => void;
}

function DepartureCard({ departure, isSelected, onPress }: DepartureCardProps) {
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  const { date, slot, remainingSeatCount } = departure;
  const hasFewSeats = remainingSeatCount !== null && remainingSeatCount <= MAX_LOW_SEAT_COUNT;
  const seats = hasFewSeats
    ? t('catalog.product.seatsLeft', { count: remainingSeatCount })
    : t('catalog.product.available');
  const seatsColor = hasFewSeats ? 'warning' : 'textSecondary';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDay(date)}, ${slot}, ${seats}`}
      style={[styles.card, isSelected && styles.selected]}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
    >
      <Text variant="caption" weight="medium" color={isSelected ? 'onPrimary' : 'neutral'}>
        {formatDay(date)}
      </Text>
      <Text variant="heading" color={isSelected ? 'onPrimary' : 'text'}>
        {slot}
      </Text>
      <Text variant="chip" weight="medium" color={isSelected ? 'onPrimary' : seatsColor}>
        {seats}
      </Text>
    </Touchable>
  );
}

interface NextDeparturesProps {
  productId: string;
  party: Party;
  /** Earlier departures are omitted. */
  fromDate?: string;
  selectedDeparture: Departure | undefined;
  onSelect: (departure: SlotAvailability | undefined) => void;
}

function DepartureList({
  productId,
  party,
  fromDate = '',
  selectedDeparture,
  onSelect,
}: NextDeparturesProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { data, isError, refetch } = useAvailability(productId);
  if (!data && isError) {
    return (
      <Banner tone="neutral" message={t('catalog.product.departuresFailed')} onPress={refetch} />
    );
  }
  if (!data) {
    return (
      <Skeleton>
        <SkeletonBlock height={CARD_HEIGHT} radius={radii.card} />
      </Skeleton>
    );
  }

  const departuresWithRoom = data.filter(({ remainingSeatCount }) =>
    hasSeatsFor(remainingSeatCount, countSeats(party)),
  );
  if (departuresWithRoom.length === 0) {
    return <Banner tone="warning" message={t('catalog.product.noDepartures')} />;
  }
  const departures = departuresWithRoom
    .filter(({ date }) => date >= fromDate)
    .slice(0, MAX_DEPARTURE_COUNT);
  if (departures.length === 0) {
    const date = formatDate(fromDate, 'dayMonth');
    return <Banner tone="warning" message={t('catalog.product.noDeparturesFrom', { date })} />;
  }
  return (
    <ChipRow>
      {departures.map((departure) => {
        const { date, slot } = departure;
        const isSelected = date === selectedDeparture?.date && slot === selectedDeparture.slot;
        return (
          <DepartureCard
            key={`${date} ${slot}`}
            departure={departure}
            isSelected={isSelected}
            onPress={() => onSelect(isSelected ? undefined : departure)}
          />
        );
      })}
    </ChipRow>
  );
}

/** The first departures with room for `party`. Offline it shows nothing: seats go stale in minutes. */
export function NextDepartures(props: NextDeparturesProps) {
  const { t } = useTranslation();
  if (!useIsOnline()) return null;
  return (
    <ProductSection title={t('catalog.product.nextDepartures')}>
      <DepartureList {...props} />
    </ProductSection>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 100,
    minHeight: CARD_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
