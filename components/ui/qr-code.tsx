import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

/** Black on white with a margin, which every camera reads. */
export function QrCode({ value, label, size }: { value: string; label: string; size: number }) {
  return (
    <View accessible role="img" aria-label={label}>
      <QRCode value={value} size={size} quietZone={size / 16} />
    </View>
  );
}
