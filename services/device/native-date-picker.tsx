import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { colors } from '@/constants/theme';
import type { DatePickerProps } from '../services';

// The pickers work in the phone's zone. Converting in that zone both ways keeps the digits that
// the partner chose, wherever the phone is.
const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

function getPickerOptions({ mode, value, minDate, maxDate }: DatePickerProps) {
  return {
    mode,
    value: dayjs(mode === 'date' ? `${value} 12:00` : `2000-01-01 ${value}`).toDate(),
    minimumDate: minDate ? dayjs(minDate).toDate() : undefined,
    maximumDate: maxDate ? dayjs(maxDate).endOf('day').toDate() : undefined,
  };
}

/** A range such as that of birth dates, which a calendar would cross one month at a time. */
function spansYears({ minDate, maxDate }: DatePickerProps): boolean {
  return !!minDate && !!maxDate && dayjs(maxDate).diff(minDate, 'year') > 1;
}

function AndroidDatePicker(props: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getPickerOptions(props),
      is24Hour: true,
      startOnYearSelection: spansYears(props),
      onValueChange: (_event, date) => {
        props.onSelect(dayjs(date).format(FORMATS[props.mode]));
        props.onClose();
      },
      onDismiss: props.onClose,
      onError: props.onClose,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

function IosDatePicker(props: DatePickerProps) {
  const { t, i18n } = useTranslation();
  const [value, setValue] = useState(props.value);
  const isCalendar = props.mode === 'date' && !spansYears(props);
  const confirmValue = () => {
    props.onSelect(value);
    props.onClose();
  };
  return (
    <Sheet isOpen title={props.title} isContentDraggable={isCalendar} onClose={props.onClose}>
      <DateTimePicker
        {...getPickerOptions({ ...props, value })}
        display={isCalendar ? 'inline' : 'spinner'}
        locale={i18n.language}
        themeVariant="light"
        accentColor={colors.primary}
        style={styles.picker}
        onValueChange={(_event, date) => setValue(dayjs(date).format(FORMATS[props.mode]))}
      />
      <Button label={t('common.done')} onPress={confirmValue} />
    </Sheet>
  );
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
