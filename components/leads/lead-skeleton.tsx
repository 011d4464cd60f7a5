import { SkeletonBlock, SkeletonCards } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { radii, sizes } from '@/constants/theme';

export function LeadSkeleton() {
  return (
    <>
      <Row gap="md">
        <SkeletonBlock height={56} width={56} radius={radii.pill} />
        <Column fill gap="sm">
          <SkeletonBlock height={22} width="60%" />
          <SkeletonBlock height={12} width="75%" />
        </Column>
      </Row>
      <SkeletonBlock height={56} radius={radii.card} />
      <SkeletonBlock height={64} radius={radii.card} />
      <SkeletonBlock height={sizes.button} radius={radii.pill} />
      <SkeletonCards count={2} />
    </>
  );
}
