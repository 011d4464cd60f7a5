import { useStore } from '@tanstack/react-form';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { Departure } from '@domain/availability';
import { toCancunDate } from '@domain/calendar';
import { countSeats } from '@domain/commission';
import { Banner } from '@/components/ui/banner';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { radii } from '@/constants/theme';
import { type Product, useAvailability } from '@/store/api/catalog';
import { chooseDeparture } from './choose-departure';
import { DepartureSelector } from './departure-selector';
import type { SaleFormApi } from './use-sale-form';

function DeparturePlaceholder({ query }: { query: ReturnType<typeof useAvailability> }) {
  const { t } = useTranslation();
  if (query.isPaused) {
    return (
      <Banner
        tone="neutral"
        icon="calendar-outline"
        message={t('sales.form.datesNeedConnection')}
      />
    );
  }
  if (query.isError) {
    return (
      <Banner
        tone="danger"
        title={t('sales.form.datesFailed')}
        message={t('common.retry')}
        onPress={query.refetch}
      />
    );
  }
  return (
    <Skeleton>
      <SkeletonBlock height={80} radius={radii.card} />
      <SkeletonBlock height={38} width="60%" radius={radii.pill} />
    </Skeleton>
  );
}

interface DepartureFieldProps {
  form: SaleFormApi;
  product: Product;
  preferredDeparture: Partial<Departure>;
}

/** The date and the slot. */
export function DepartureField({ form, product, preferredDeparture }: DepartureFieldProps) {
  const query = useAvailability(product.id);
  const departures = query.data;
  const seatCount = useStore(form.store, ({ values }) => countSeats(values.party));

  // Only the first departure is chosen for the partner; later changes never move it silently.
  const selectFirstDeparture = useEffectEvent(() => {
    if (!departures || form.getFieldValue('departure')) return;
    const fallback = { date: toCancunDate(new Date()), slot: product.slots[0] ?? '' };
    const { date, slot } = chooseDeparture(departures, seatCount, preferredDeparture) ?? fallback;
    form.setFieldValue('departure', { date, slot });
  });
  useEffect(() => selectFirstDeparture(), [departures]);

  return (
    <form.Field name="departure">
      {(field) =>
        departures && field.state.value ? (
          <DepartureSelector
            departures={departures}
            seatCount={seatCount}
            selected={field.state.value}
            onSelect={({ date, slot }) => field.handleChange({ date, slot })}
          />
        ) : (
          <DeparturePlaceholder query={query} />
        )
      }
    </form.Field>
  );
}
