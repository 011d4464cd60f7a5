import type { ScreenProps } from '@/app/navigation/routes';
import { PaymentQr } from '@/components/sales/payment-qr';
import { Brand } from '@/components/ui/brand';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SkeletonBlock } from '@/components/ui/skeleton';
import { useSale } from '@/store/api/sales';

export function PaymentQrScreen({ route }: ScreenProps<'PaymentQr'>) {
  const query = useSale(route.params.saleId);
  return (
    <Screen>
      <ScreenHeader>
        <Brand />
      </ScreenHeader>
      <ScreenScrollView onRefresh={query.refetch}>
        {query.data?.visibility === 'full' ? (
          <PaymentQr sale={query.data} />
        ) : (
          <QueryPlaceholder query={query} skeleton={<SkeletonBlock height={320} />} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
