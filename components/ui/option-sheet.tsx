import { playSelectionHaptic } from '@/utils/haptics';
import { ListGroup, ListRow, type ListRowProps } from './list-row';
import { Sheet, type SheetProps } from './sheet';

type Option<Value> = Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'badgeColor' | 'titleColor'
> & { value: Value };

interface OptionSheetProps<Value> extends Pick<SheetProps, 'isOpen' | 'title' | 'onClose'> {
  options: readonly Option<Value>[];
  /** The current choice. Leave it undefined for a menu of actions. */
  selectedValue?: Value | null;
  onSelect: (value: Value) => void;
}

/** A list that closes when one of its rows is chosen. */
export function OptionSheet<Value extends string | null>({
  options,
  selectedValue,
  onSelect,
  ...sheet
}: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheet}>
      <ListGroup>
        {options.map(({ value, ...row }) => (
          <ListRow
            key={String(value)}
            {...row}
            isSelected={selectedValue === undefined ? undefined : value === selectedValue}
            onPress={() => {
              playSelectionHaptic();
              sheet.onClose();
              onSelect(value);
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
