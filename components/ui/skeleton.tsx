import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { colors, radii, spacing } from '@/constants/theme';
import { Card } from './card';
import { Column, Row } from './stack';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** Wraps the blocks that outline a loading screen. */
export function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, !isMotionReduced && PULSE_ANIMATION]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function SkeletonBlock({
  height,
  width = '100%',
  radius = radii.input,
}: SkeletonBlockProps) {
  return <View style={[styles.block, { height, width, borderRadius: radius }]} />;
}

interface SkeletonCardsProps {
  count?: number;
  leadingSize?: number;
  leadingRadius?: number;
}

/** Cards with a picture and two lines, the shape of most list rows. */
export function SkeletonCards({ count = 4, leadingSize = 64, leadingRadius }: SkeletonCardsProps) {
  return Array.from({ length: count }, (_value, index) => (
    <Card key={index}>
      <Row gap="md">
        <SkeletonBlock height={leadingSize} width={leadingSize} radius={leadingRadius} />
        <Column fill gap="sm">
          <SkeletonBlock height={16} width="60%" />
          <SkeletonBlock height={12} width="85%" />
        </Column>
      </Row>
    </Card>
  ));
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  block: { backgroundColor: colors.neutralTint },
});
