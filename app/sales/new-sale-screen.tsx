import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/routes';
import { ProductUnavailable } from '@/components/catalog/product-unavailable';
import { SaleForm } from '@/components/sales/sale-form';
import { getDraftId, toDraftPrefill } from '@/components/sales/sale-form-values';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SkeletonBlock, SkeletonCards } from '@/components/ui/skeleton';
import { useProduct } from '@/store/api/catalog';
import { findSaleDraft } from '@/store/sale-drafts';

export function NewSaleScreen({ navigation, route }: ScreenProps<'NewSale'>) {
  const { t } = useTranslation();
  const { productId, prefill = {} } = route.params;
  const query = useProduct(productId);
  const [formVersion, setFormVersion] = useState(0);

  // The product can be withdrawn while the partner types, so their input moves on with them.
  function chooseAnotherProduct() {
    const draft = findSaleDraft(getDraftId(productId, prefill));
    navigation.replace('ProductPicker', {
      prefill: draft ? toDraftPrefill(draft.values) : prefill,
    });
  }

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
          <ProductUnavailable
            action={{ label: t('sales.form.chooseAnother'), onPress: chooseAnotherProduct }}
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
