import { SkeletonBlock, SkeletonCards } from '@/components/ui/skeleton';
import { radii, sizes } from '@/constants/theme';

export function TeamSkeleton() {
  return (
    <>
      <SkeletonBlock height={30} width="60%" />
      <SkeletonBlock height={16} width="85%" />
      <SkeletonBlock height={16} radius={radii.pill} />
      <SkeletonCards count={3} leadingSize={sizes.touchTarget} leadingRadius={radii.pill} />
    </>
  );
}
