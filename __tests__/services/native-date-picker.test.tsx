import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDatePicker } from '@/services/device/native-date-picker';
import { renderScreen } from '../support/render';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Android opens a dialog; iOS renders the picker in a sheet with a Done button. */
async function openPicker(props) {
  const onSelect = jest.fn();
  const onClose = jest.fn();
  await renderScreen(() => (
    <NativeDatePicker title="Date" onSelect={onSelect} onClose={onClose} {...props} />
  ));
  const isAndroid = Platform.OS === 'android';
  const pickerProps = isAndroid
    ? DateTimePickerAndroid.open.mock.calls[0][0]
    : screen.UNSAFE_getByType('DateTimePicker').props;
  return {
    onSelect,
    onClose,
    pickerProps,
    async chooseValue(date) {
      act(() => pickerProps.onValueChange({}, date));
      if (!isAndroid) await userEvent.press(screen.getByRole('button', { name: 'Done' }));
    },
    dismiss: () =>
      isAndroid
        ? pickerProps.onDismiss()
        : userEvent.press(screen.getByRole('button', { name: 'Close' })),
  };
}

describe('the native date picker', () => {
  it("opens on the given day in the phone's zone", async () => {
    const { pickerProps } = await openPicker({ mode: 'date', value: '2027-01-15' });
    expect(pickerProps.value).toEqual(new Date(2027, 0, 15, 12));
  });

  it('returns the chosen day, also late in the evening', async () => {
    const picker = await openPicker({ mode: 'date', value: '2027-01-15' });
    await picker.chooseValue(new Date(2027, 0, 20, 23, 30));
    expect(picker.onSelect).toHaveBeenCalledWith('2027-01-20');
  });

  it('returns the chosen time', async () => {
    const picker = await openPicker({ mode: 'time', value: '09:00' });
    await picker.chooseValue(new Date(2000, 0, 1, 17, 5));
    expect(picker.onSelect).toHaveBeenCalledWith('17:05');
  });

  it('reaches a year decades back without paging through months', async () => {
    const { pickerProps } = await openPicker({
      mode: 'date',
      value: '1990-01-01',
      minDate: '1920-01-01',
      maxDate: '2009-01-15',
    });
    expect(pickerProps).toMatchObject(
      Platform.select({ android: { startOnYearSelection: true }, ios: { display: 'spinner' } }),
    );
  });

  it('closes without a selection when it is dismissed', async () => {
    const picker = await openPicker({ mode: 'date', value: '2027-01-15' });
    await picker.dismiss();
    expect([picker.onClose.mock.calls.length, picker.onSelect.mock.calls.length]).toEqual([1, 0]);
  });
});
