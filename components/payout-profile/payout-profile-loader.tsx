import type { ReactElement } from 'react';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SkeletonBlock } from '@/components/ui/skeleton';
import { radii, sizes } from '@/constants/theme';
import { type PayoutProfile, usePayoutProfile } from '@/store/api/payout-profile';

interface PayoutProfileLoaderProps {
  title: string;
  children: (profile: PayoutProfile) => ReactElement;
}

const FORM_SKELETON = (
  <>
    <SkeletonBlock height={96} radius={radii.card} />
    <SkeletonBlock height={16} width="40%" />
    <SkeletonBlock height={sizes.input} />
    <SkeletonBlock height={16} width="55%" />
    <SkeletonBlock height={sizes.input} />
  </>
);

/** Renders a form once the profile that it starts from has loaded. */
export function PayoutProfileLoader({ title, children }: PayoutProfileLoaderProps) {
  const profileQuery = usePayoutProfile();
  if (profileQuery.data) return children(profileQuery.data);
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenScrollView>
        <QueryPlaceholder query={profileQuery} skeleton={FORM_SKELETON} />
      </ScreenScrollView>
    </Screen>
  );
}
