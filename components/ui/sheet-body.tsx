import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { useBarOffset } from '@/hooks/use-bottom-inset';
import { useSheetKeyboard } from '@/hooks/use-sheet-keyboard';
import { IconButton } from './icon-button';
import { Row } from './stack';
import { Text } from './text';

export interface SheetBodyProps {
  title: string;
  onClose: () => void;
  /** Stays in view while `children` scroll. The keyboard covers it. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The title, the scrolling content and the footer of a SheetFrame. */
export function SheetBody({ title, onClose, footer, children }: SheetBodyProps) {
  const { t } = useTranslation();
  const barOffset = useBarOffset();
  const [footerHeight, setFooterHeight] = useState(0);
  const { keyboardHeight, scrollRef, contentRef, measureViewport } = useSheetKeyboard();
  // The sheet is as tall as its content, so this padding also lifts it above the keyboard.
  const paddingBottom = Math.max(barOffset, footerHeight, keyboardHeight) + spacing.md;

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onLayout={measureViewport}
      style={styles.body}
    >
      <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        <View ref={contentRef} collapsable={false} style={[styles.content, { paddingBottom }]}>
          <Row gap="md">
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          {children}
        </View>
      </BottomSheetScrollView>
      {footer ? (
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: barOffset }]}
        >
          {footer}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  title: { flex: 1, minWidth: 0 },
  footer: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
});
