import { Platform, StyleSheet, Switch } from 'react-native';
import { colors } from '@/constants/theme';
import { ListRow, type ListRowProps } from './list-row';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'badgeColor'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** iOS colours the track around a white thumb; Android and the browser colour the thumb. */
function getSwitchColors(isOn: boolean) {
  if (Platform.OS === 'ios') return { trackColor: { true: colors.primary } };
  return {
    trackColor: { true: colors.primaryBorder, false: colors.inputBorder },
    thumbColor: isOn ? colors.primary : colors.background,
    // react-native-web ignores `thumbColor` while the switch is on.
    activeThumbColor: colors.primary,
  };
}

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
          {...getSwitchColors(isOn)}
          style={styles.switch}
        />
      }
    />
  );
}

// On iOS, Switch defaults to `alignSelf: 'flex-start'`, the top of the row.
const styles = StyleSheet.create({ switch: { alignSelf: 'center' } });
