import { SkeletonBlock, SkeletonCards } from '@/components/ui/skeleton';
import { radii } from '@/constants/theme';

export function RowsSkeleton({ count = 3 }: { count?: number }) {
  return <SkeletonCards count={count} leadingSize={42} leadingRadius={radii.pill} />;
}

export function WalletSkeleton() {
  return (
    <>
      <SkeletonBlock height={186} radius={radii.wallet} />
      <SkeletonBlock height={46} radius={radii.card} />
      <SkeletonBlock height={20} width="40%" />
      <SkeletonBlock height={84} />
      <RowsSkeleton />
    </>
  );
}

/** A total above its lines. */
export function LinesSkeleton() {
  return (
    <>
      <SkeletonBlock height={130} radius={radii.featured} />
      <RowsSkeleton count={4} />
    </>
  );
}
