import {
  type BottomSheetScrollViewMethods,
  SCROLLABLE_STATUS,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, TextInput, type View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { sizes } from '@/constants/theme';

/** Scrolls the focused input above the keyboard in a sheet that is too tall to be lifted whole. */
export function useSheetKeyboard() {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const { animatedScrollableStatus } = useBottomSheetInternal();
  const [isScrollable, setScrollable] = useState(false);
  // Not state: it changes on every frame while the sheet grows.
  const viewportHeightRef = useRef(0);

  // The library holds the scroll offset at 0 while the sheet is still rising.
  useAnimatedReaction(
    () => animatedScrollableStatus.get() === SCROLLABLE_STATUS.UNLOCKED,
    (value, previousValue) => {
      if (value !== previousValue) scheduleOnRN(setScrollable, value);
    },
  );

  useEffect(() => {
    if (keyboardHeight === 0 || !isScrollable || !contentRef.current) return;
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const offset =
        y + height + sizes.fieldClearance - (viewportHeightRef.current - keyboardHeight);
      scrollRef.current?.scrollTo({ y: Math.max(offset, 0) });
    });
  }, [keyboardHeight, isScrollable]);

  const measureViewport = (event: LayoutChangeEvent) => {
    viewportHeightRef.current = event.nativeEvent.layout.height;
  };
  return { keyboardHeight, scrollRef, contentRef, measureViewport };
}
