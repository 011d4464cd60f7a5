import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '@/constants/theme';
import { SheetPortal } from './sheet-host';

export interface SheetFrameProps {
  /** Called when the partner dismisses the sheet, and when another screen covers its screen. */
  onClose: () => void;
  /** Fixes the height, for content that changes while the partner types. */
  isFullHeight?: boolean;
  /** Set it to false for content with a vertical gesture of its own; the handle still drags. */
  isContentDraggable?: boolean;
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
      style={[props.style, styles.backdrop]}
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

/** The panel and the backdrop of a sheet, open while it is mounted. It holds one SheetBody. */
export function SheetFrame({
  onClose,
  isFullHeight = false,
  isContentDraggable = true,
  children,
}: SheetFrameProps) {
  const { top } = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const closeSheet = useEffectEvent(() => onClose());

  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, []);

  // A link or a tapped toast can open another screen, which the sheet would otherwise cover.
  useEffect(() => navigation?.addListener('blur', () => closeSheet()), [navigation]);

  return (
    <SheetPortal>
      <Animated.View
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        exiting={EXIT_ANIMATION}
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          topInset={top + spacing.xxl}
          enablePanDownToClose
          enableContentPanningGesture={isContentDraggable}
          enableDynamicSizing={!isFullHeight}
          snapPoints={isFullHeight ? FULL_HEIGHT : undefined}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          onClose={onClose}
        >
          {children}
        </BottomSheet>
      </Animated.View>
    </SheetPortal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.scrim },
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
});
