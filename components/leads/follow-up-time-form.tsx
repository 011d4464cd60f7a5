import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays, toCancunDate, toInstant } from '@domain/calendar';
import { MAX_FOLLOW_UP_DAYS } from '@domain/lead';
import { Button } from '@/components/ui/button';
import { PickerField } from '@/components/ui/picker-field';
import { useDateFormat } from '@/hooks/use-date-format';
import { useServices } from '@/services/services';
import { MORNING_TIME } from './follow-up-presets';

interface FollowUpTimeFormProps {
  now: Date;
  isPending: boolean;
  onSubmit: (followUpAt: Date) => void;
}

export function FollowUpTimeForm({ now, isPending, onSubmit }: FollowUpTimeFormProps) {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { formatDay } = useDateFormat();
  const today = toCancunDate(now);
  const [values, setValues] = useState({ date: addDays(today, 1), time: MORNING_TIME });
  const [pickerMode, setPickerMode] = useState<'date' | 'time' | null>(null);
  const dateLimits = { minDate: today, maxDate: addDays(today, MAX_FOLLOW_UP_DAYS - 1) };

  return (
    <>
      <PickerField
        icon="calendar-outline"
        label={t('leads.followUp.date')}
        placeholder=""
        value={formatDay(values.date)}
        onPress={() => setPickerMode('date')}
      />
      <PickerField
        icon="time-outline"
        label={t('leads.followUp.time')}
        placeholder=""
        value={values.time}
        onPress={() => setPickerMode('time')}
      />
      <Button
        label={t('common.save')}
        isPending={isPending}
        onPress={() => onSubmit(toInstant(values.date, values.time))}
      />
      {pickerMode && (
        <DatePicker
          {...(pickerMode === 'date' && dateLimits)}
          mode={pickerMode}
          title={t(`leads.followUp.${pickerMode}`)}
          value={values[pickerMode]}
          onSelect={(value) => setValues({ ...values, [pickerMode]: value })}
          onClose={() => setPickerMode(null)}
        />
      )}
    </>
  );
}
