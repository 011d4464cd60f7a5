import { type ReactNode, type Ref, useState } from 'react';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { Screen, screenContentStyle, ScreenFooter } from '@/components/ui/screen';
import { sizes, spacing } from '@/constants/theme';
import { useBarOffset } from '@/hooks/use-bottom-inset';

interface FormScreenProps {
  header: ReactNode;
  /** The submit button, and whatever must stay in view with it. */
  footer: ReactNode;
  children: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** Keeps the focused field and the footer above the keyboard. */
export function FormScreen({ header, footer, children, scrollRef }: FormScreenProps) {
  const [footerHeight, setFooterHeight] = useState(0);
  // The keyboard covers the home bar, so the footer's padding for it slides behind the keyboard.
  const hiddenPadding = useBarOffset() - spacing.sm;
  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight - hiddenPadding + sizes.fieldClearance}
        contentContainerStyle={[screenContentStyle, { paddingBottom: spacing.xxl }]}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: hiddenPadding }}>
        <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}
