import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { colors, fonts, radii, spacing } from '@/constants/theme';
import type { DatePickerProps } from '@/services/services';

const INPUT_STYLE = {
  padding: spacing.md,
  border: `1px solid ${colors.inputBorder}`,
  borderRadius: radii.input,
  font: `16px/24px ${fonts.regular}`,
};

function PickerForm({
  mode,
  value: initialValue,
  minDate,
  maxDate,
  onSelect,
  onClose,
}: DatePickerProps) {
  const { t } = useTranslation();
  const [value, setValue] = useState(initialValue);
  const confirmValue = () => {
    onSelect(value);
    onClose();
  };
  return (
    <>
      <input
        aria-label={mode}
        data-testid="picker-input"
        type={mode}
        value={value}
        min={minDate}
        max={maxDate}
        style={INPUT_STYLE}
        onChange={(event) => setValue(event.target.value)}
      />
      <Button label={t('common.done')} isDisabled={value === ''} onPress={confirmValue} />
    </>
  );
}

export function BrowserDatePicker(props: DatePickerProps) {
  return (
    <Sheet isOpen title={props.title} onClose={props.onClose}>
      <PickerForm {...props} />
    </Sheet>
  );
}
