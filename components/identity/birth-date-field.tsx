import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toCancunDate } from '@domain/calendar';
import { getLatestBirthDate } from '@domain/identity';
import { useFieldContext } from '@/components/form/form-context';
import { PickerField } from '@/components/ui/picker-field';
import { useDateFormat } from '@/hooks/use-date-format';
import { useServices } from '@/services/services';

const EARLIEST_BIRTH_DATE = '1920-01-01';

/** Near most partners' birth dates, which shortens the scroll. */
const INITIAL_PICKER_DATE = '1990-01-01';

/** Bound to the enclosing `form.AppField`. */
export function BirthDateField() {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { formatDate } = useDateFormat();
  const { state, handleChange } = useFieldContext<string>();
  const [isPickerOpen, setPickerOpen] = useState(false);
  return (
    <>
      <PickerField
        label={t('identity.birthDate')}
        icon="calendar-outline"
        value={state.value && formatDate(state.value, 'long')}
        placeholder={t('identity.chooseDate')}
        error={state.meta.errors[0]}
        onPress={() => setPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker
          mode="date"
          title={t('identity.birthDate')}
          value={state.value || INITIAL_PICKER_DATE}
          minDate={EARLIEST_BIRTH_DATE}
          maxDate={getLatestBirthDate(toCancunDate(new Date()))}
          onSelect={handleChange}
          onClose={() => setPickerOpen(false)}
        />
      )}
    </>
  );
}
