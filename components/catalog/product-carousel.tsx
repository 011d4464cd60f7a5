import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { ButtonProps } from '@/components/ui/button';
import { SectionHeader } from '@/components/ui/section-header';
import { Column } from '@/components/ui/stack';
import { spacing } from '@/constants/theme';

interface ProductCarouselProps {
  title: string;
  action?: ButtonProps;
  /** The width of each child, which the scroll snaps to. */
  cardWidth: number;
  children: ReactNode;
}

/** A titled line of cards that reaches the screen's edges from inside the gutter. */
export function ProductCarousel({ title, action, cardWidth, children }: ProductCarouselProps) {
  return (
    <Column gap="sm">
      <SectionHeader title={title} action={action} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        snapToInterval={cardWidth + spacing.md}
        decelerationRate="fast"
        style={styles.carousel}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -spacing.gutter },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
