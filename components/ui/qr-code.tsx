import { create } from 'qrcode';
import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '@/constants/theme';

const MARGIN_MODULE_COUNT = 2;

/** One unit square for each dark module. */
function buildQrPath(value: string) {
  const { data, size } = create(value).modules;
  const squares = Array.from(data, (isDark, index) =>
    isDark
      ? `M${(index % size) + MARGIN_MODULE_COUNT} ${Math.floor(index / size) + MARGIN_MODULE_COUNT}h1v1h-1z`
      : '',
  );
  return { path: squares.join(''), sideLength: size + 2 * MARGIN_MODULE_COUNT };
}

/** Black on white with a margin. react-native-qrcode-svg would add a CSS parser to the bundle. */
export function QrCode({ value, label, size }: { value: string; label: string; size: number }) {
  const { path, sideLength } = useMemo(() => buildQrPath(value), [value]);
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size} height={size} viewBox={`0 0 ${sideLength} ${sideLength}`}>
        <Rect width={sideLength} height={sideLength} fill={colors.background} />
        <Path d={path} fill={colors.black} />
      </Svg>
    </View>
  );
}
