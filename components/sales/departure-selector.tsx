import { useTranslation } from 'react-i18next';
import { type Departure, hasSeatsFor } from '@domain/availability';
import { Banner } from '@/components/ui/banner';
import { Chip } from '@/components/ui/chip';
import { ChipGroup } from '@/components/ui/chip-group';
import { Column } from '@/components/ui/stack';
import { useDateFormat } from '@/hooks/use-date-format';
import type { SlotAvailability } from '@/store/api/catalog';
import { DateStrip } from './date-strip';
import { chooseDeparture } from './choose-departure';

/** A slot with more free seats than this shows only its time. */
const MAX_DISPLAYED_SEAT_COUNT = 8;

interface DepartureSelectorProps {
  departures: SlotAvailability[];
  seatCount: number;
  selected: Departure;
  onSelect: (departure: Departure) => void;
}

export function DepartureSelector({
  departures,
  seatCount,
  selected,
  onSelect,
}: DepartureSelectorProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const canSeatParty = (departure: SlotAvailability) =>
    hasSeatsFor(departure.remainingSeatCount, seatCount);
  const dayDepartures = departures.filter(({ date }) => date === selected.date);
  const isSelectionAvailable = dayDepartures.some(
    (departure) => departure.slot === selected.slot && canSeatParty(departure),
  );
  const alternative = chooseDeparture(departures, seatCount, selected);

  function selectDate(date: string) {
    const departure = chooseDeparture(departures, seatCount, { date, slot: selected.slot });
    onSelect({ date, slot: departure?.date === date ? departure.slot : selected.slot });
  }

  function describeSlot({ slot, remainingSeatCount: count }: SlotAvailability) {
    if (count === null || (count > MAX_DISPLAYED_SEAT_COUNT && count >= seatCount)) return slot;
    return `${slot} · ${count === 0 ? t('sales.form.full') : t('sales.form.seatsLeft', { count })}`;
  }

  return (
    <Column gap="sm">
      <DateStrip
        selectedDate={selected.date}
        availableDates={new Set(departures.filter(canSeatParty).map(({ date }) => date))}
        onSelect={selectDate}
      />
      {dayDepartures.length > 0 && (
        <ChipGroup label={t('sales.form.time')}>
          {dayDepartures.map((departure) => (
            <Chip
              key={departure.slot}
              label={describeSlot(departure)}
              isSelected={isSelectionAvailable && departure.slot === selected.slot}
              isDisabled={!canSeatParty(departure)}
              onPress={() => onSelect(departure)}
            />
          ))}
        </ChipGroup>
      )}
      {!isSelectionAvailable && (
        <Banner
          tone="warning"
          title={
            dayDepartures.length === 0
              ? t('sales.form.noDepartures')
              : t('sales.form.noSeats', { count: seatCount })
          }
          message={
            alternative
              ? t('sales.form.nextAvailable', {
                  date: formatDate(alternative.date),
                  slot: alternative.slot,
                })
              : t('sales.form.noLaterDeparture')
          }
          onPress={alternative && (() => onSelect(alternative))}
        />
      )}
    </Column>
  );
}
