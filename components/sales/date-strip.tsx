import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { getBookingWindow, listBookableDates } from '@domain/availability';
import { addDays, countDaysBetween } from '@domain/calendar';
import { capitalizeText } from '@domain/text';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { useDateFormat } from '@/hooks/use-date-format';
import { useIsCompactWidth } from '@/hooks/use-is-compact-width';
import { useNow } from '@/hooks/use-now';
import { useServices } from '@/services/services';
import { playSelectionHaptic } from '@/utils/haptics';

const STRIP_DAY_COUNT = 21;
/** The selected day must be visible without scrolling on the narrowest phone. */
const MAX_SELECTED_INDEX = 3;

interface DateStripProps {
  selectedDate: string;
  availableDates: Set<string>;
  onSelect: (date: string) => void;
}

export function DateStrip({ selectedDate, availableDates, onSelect }: DateStripProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { DatePicker } = useServices();
  const now = useNow();
  const cellStyle = [styles.cell, useIsCompactWidth() && styles.compactCell];
  const { from: today, to: lastDate } = getBookingWindow(now);
  const [isPickerOpen, setPickerOpen] = useState(false);
  const [tap, setTap] = useState<{ date: string; firstDate: string }>();

  // The strip stays where it is after a tap in it, and moves to a date that was chosen elsewhere.
  const anchorDate =
    countDaysBetween(today, selectedDate) > MAX_SELECTED_INDEX ? addDays(selectedDate, -1) : today;
  const firstDate = tap?.date === selectedDate ? tap.firstDate : anchorDate;
  const dates = listBookableDates(
    { from: firstDate, to: addDays(firstDate, STRIP_DAY_COUNT - 1) },
    now,
  );

  return (
    <Column gap="xs">
      <Text weight="medium" color="neutral">
        {capitalizeText(formatDate(selectedDate, 'month'))}
      </Text>
      <Row align="stretch">
        <ScrollView
          key={firstDate}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.days}
        >
          {dates.map((date) => {
            const isSelected = date === selectedDate;
            const isDisabled = !isSelected && !availableDates.has(date);
            const enabledColor = isSelected ? 'onPrimary' : 'text';
            const color = isDisabled ? 'inputBorder' : enabledColor;
            return (
              <Touchable
                key={date}
                role="radio"
                aria-checked={isSelected}
                aria-label={formatDate(date, 'longWeekdayDayMonth')}
                disabled={isDisabled}
                style={[cellStyle, isSelected && styles.selected, isDisabled && styles.disabled]}
                onPress={() => {
                  playSelectionHaptic();
                  setTap({ date, firstDate });
                  onSelect(date);
                }}
              >
                <Text variant="chip" weight="regular" color={color}>
                  {date === today ? t('common.today') : capitalizeText(formatDate(date, 'weekday'))}
                </Text>
                <Text variant="label" color={color}>
                  {Number(date.slice(8))}
                </Text>
              </Touchable>
            );
          })}
        </ScrollView>
        <Touchable
          aria-label={t('sales.form.chooseDate')}
          onPress={() => setPickerOpen(true)}
          style={cellStyle}
        >
          <Icon name="calendar-outline" size={22} color="primary" />
        </Touchable>
      </Row>
      {isPickerOpen && (
        <DatePicker
          mode="date"
          title={t('sales.form.chooseDate')}
          value={selectedDate}
          minDate={today}
          maxDate={lastDate}
          onSelect={onSelect}
          onClose={() => setPickerOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  days: { gap: spacing.sm },
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 53,
    minHeight: 60,
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  // Four whole days and the calendar button fit a 320-point screen.
  compactCell: { minWidth: 51 },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { borderColor: colors.neutralTint, backgroundColor: colors.surface },
});
