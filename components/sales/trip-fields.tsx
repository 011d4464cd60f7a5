import { useStore } from '@tanstack/react-form';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { Departure } from '@domain/availability';
import { toCancunDate } from '@domain/calendar';
import { countSeats } from '@domain/commission';
import { PartySelector } from '@/components/catalog/party-selector';
import { Banner } from '@/components/ui/banner';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { radii } from '@/constants/theme';
import { type Product, useAvailability } from '@/store/api/catalog';
import { chooseDeparture } from './departure-choice';
import { DepartureSelector } from './departure-selector';
import type { SaleFormApi } from './use-sale-form';

interface TripFieldsProps {
  form: SaleFormApi;
  product: Product;
  preferredDeparture: Partial<Departure>;
}

/** The date, the slot and the party. */
export function TripFields({ form, product, preferredDeparture }: TripFieldsProps) {
  const { t } = useTranslation();
  const { data: departures, isError, isPaused, refetch } = useAvailability(product.id);
  const date = useStore(form.store, ({ values }) => values.date);
  const slot = useStore(form.store, ({ values }) => values.slot);
  const party = useStore(form.store, ({ values }) => values.party);

  function selectDeparture(departure: Departure) {
    form.setFieldValue('date', departure.date);
    form.setFieldValue('slot', departure.slot);
  }

  // Only the first departure is chosen for the partner; later changes never move it silently.
  const selectFirstDeparture = useEffectEvent(() => {
    if (!departures || date) return;
    const departure = chooseDeparture(departures, countSeats(party), preferredDeparture);
    selectDeparture(departure ?? { date: toCancunDate(new Date()), slot: product.slots[0] ?? '' });
  });
  useEffect(() => selectFirstDeparture(), [departures, date]);

  function renderDepartures() {
    if (departures && date) {
      return (
        <DepartureSelector
          departures={departures}
          seatCount={countSeats(party)}
          selected={{ date, slot }}
          onSelect={selectDeparture}
        />
      );
    }
    if (isPaused)
      return (
        <Banner
          tone="neutral"
          icon="calendar-outline"
          message={t('sales.form.datesNeedConnection')}
        />
      );
    if (isError)
      return (
        <Banner
          tone="danger"
          title={t('sales.form.datesFailed')}
          message={t('common.retry')}
          onPress={refetch}
        />
      );
    return (
      <Skeleton>
        <SkeletonBlock height={80} radius={radii.card} />
        <SkeletonBlock height={38} width="60%" radius={radii.pill} />
      </Skeleton>
    );
  }

  return (
    <>
      {renderDepartures()}
      <PartySelector
        product={product}
        party={party}
        onChange={(newParty) => form.setFieldValue('party', newParty)}
      />
    </>
  );
}
