import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/routes';
import { SaleForm } from '@/components/sales/sale-form';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SkeletonBlock, SkeletonCards } from '@/components/ui/skeleton';
import { useProduct } from '@/store/api/catalog';

export function NewSaleScreen({ navigation, route }: ScreenProps<'NewSale'>) {
  const { t } = useTranslation();
  const { productId, prefill = {} } = route.params;
  const query = useProduct(productId);
  const [formVersion, setFormVersion] = useState(0);

  if (query.data) {
    return (
      <SaleForm
        key={formVersion}
        product={query.data}
        prefill={prefill}
        onCreated={(saleId) => navigation.replace('Sale', { saleId })}
        onStartOver={() => setFormVersion(formVersion + 1)}
      />
    );
  }
  return (
    <Screen>
      <ScreenHeader title={t('sales.form.title')} />
      <ScreenScrollView>
        {query.data === null ? (
          <EmptyState
            icon="pause"
            color="orange"
            title={t('sales.form.unavailableTitle')}
            message={t('fieldErrors.product_unavailable')}
            action={{
              label: t('sales.form.chooseAnother'),
              onPress: () => navigation.replace('ProductPicker', { prefill }),
            }}
          />
        ) : (
          <QueryPlaceholder
            query={query}
            skeleton={
              <>
                <SkeletonCards count={1} leadingSize={52} />
                <SkeletonBlock height={120} />
                <SkeletonBlock height={120} />
              </>
            }
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
