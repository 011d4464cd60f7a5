import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getBookingWindow } from '@domain/availability';
import { addDays } from '@domain/calendar';
import { Chip } from '@/components/ui/chip';
import { ChipGroup } from '@/components/ui/chip-group';
import { useDateFormat } from '@/hooks/use-date-format';
import { useNow } from '@/hooks/use-now';
import { useServices } from '@/services/services';

interface DateFilterProps {
  date: string | undefined;
  onChange: (date: string | undefined) => void;
}

export function DateFilter({ date, onChange }: DateFilterProps) {
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  const { DatePicker } = useServices();
  const [isPickerOpen, setPickerOpen] = useState(false);
  const { from: today, to: lastDate } = getBookingWindow(useNow());
  const dates = new Set([today, addDays(today, 1), date ?? today]);

  return (
    <ChipGroup>
      {[...dates].map((option) => (
        <Chip
          key={option}
          label={formatDay(option)}
          isSelected={option === date}
          onPress={() => onChange(option === date ? undefined : option)}
        />
      ))}
      <Chip
        icon="calendar-outline"
        label={t('catalog.filters.pickDate')}
        onPress={() => setPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker
          mode="date"
          title={t('catalog.filters.date')}
          value={date ?? today}
          minDate={today}
          maxDate={lastDate}
          onSelect={onChange}
          onClose={() => setPickerOpen(false)}
        />
      )}
    </ChipGroup>
  );
}
