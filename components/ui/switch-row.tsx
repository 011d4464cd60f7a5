import { Switch } from 'react-native';
import { colors } from '@/constants/theme';
import { ListRow, type ListRowProps } from './list-row';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'badgeColor'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

const TRACK_COLORS = { true: colors.primary, false: colors.inputBorder };

export function SwitchRow({ isOn, onChange, ...row }: SwitchRowProps) {
  return (
    <ListRow
      {...row}
      accessory={
        // Switch does not translate `aria-label` on a phone.
        <Switch
          accessibilityLabel={row.title}
          value={isOn}
          onValueChange={onChange}
          trackColor={TRACK_COLORS}
          thumbColor={colors.background}
        />
      }
    />
  );
}
