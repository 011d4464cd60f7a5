import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '@/constants/theme';
import { useBarOffset } from '@/hooks/use-bottom-inset';
import { IconButton } from './icon-button';
import { Row } from './stack';
import { Text } from './text';

export interface SheetProps {
  isOpen: boolean;
  title: string;
  /** Called when the partner dismisses the sheet; set `isOpen` to false in it. */
  onClose: () => void;
  /** Fixes the height, for content that changes while the partner types. */
  isFullHeight?: boolean;
  /** Rendered through a portal: keep an input's state in a component inside the sheet. */
  children: ReactNode;
}

const FULL_HEIGHT = ['100%'];
const EXIT_ANIMATION = FadeOut.duration(150);

// The library's own backdrop, background and handle carry English accessibility labels.
function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      accessibilityHint=""
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

function Handle() {
  return <View style={styles.handle} />;
}

function SheetBody({
  title,
  onClose,
  children,
}: Pick<SheetProps, 'title' | 'onClose' | 'children'>) {
  const { t } = useTranslation();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const paddingBottom = Math.max(useBarOffset(), keyboardHeight) + spacing.md;
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <View role="dialog" aria-modal aria-label={title} style={[styles.content, { paddingBottom }]}>
        <Row gap="md">
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

function OpenSheet({ onClose, isFullHeight = false, ...body }: Omit<SheetProps, 'isOpen'>) {
  const { top } = useSafeAreaInsets();
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <Animated.View exiting={EXIT_ANIMATION} style={StyleSheet.absoluteFill}>
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        topInset={top + spacing.xxl}
        enablePanDownToClose
        enableDynamicSizing={!isFullHeight}
        snapPoints={isFullHeight ? FULL_HEIGHT : undefined}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        onClose={onClose}
      >
        <SheetBody {...body} onClose={onClose} />
      </BottomSheet>
    </Animated.View>
  );
}

/** Mounted only while `isOpen`, so the prop is the sheet's whole state. */
export function Sheet({ isOpen, ...props }: SheetProps) {
  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  if (!isOpen) return null;
  return (
    <Portal>
      <OpenSheet {...props} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  title: { flex: 1, minWidth: 0 },
});
