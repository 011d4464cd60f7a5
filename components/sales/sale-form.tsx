import { useStore } from '@tanstack/react-form';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { SalePrefill } from '@/app/navigation/routes';
import { CommissionToggle } from '@/components/catalog/commission-toggle';
import { PartySelector } from '@/components/catalog/party-selector';
import { DiscardGuard } from '@/components/form/discard-guard';
import { FormScreen } from '@/components/form/form-screen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/hooks/use-is-online';
import type { Product } from '@/store/api/catalog';
import { CustomerFields } from './customer-fields';
import { DepartureField } from './departure-field';
import { PriceChangeSheet } from './price-change-sheet';
import { ProductLine } from './product-line';
import { hasTypedInput } from './sale-form-values';
import { SaleTotals } from './sale-totals';
import { type FormSection, useSaleForm } from './use-sale-form';

interface SaleFormProps {
  product: Product;
  prefill: SalePrefill;
  onCreated: (saleId: string) => void;
  /** Called after the restored draft was discarded; mount the form again. */
  onStartOver: () => void;
}

export function SaleForm({ product, prefill, onCreated, onStartOver }: SaleFormProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollToSection = (section: FormSection) =>
    section === 'trip' ? scrollRef.current?.scrollTo({ y: 0 }) : scrollRef.current?.scrollToEnd();
  const { form, createdSaleId, priceChange, ...sale } = useSaleForm(
    product,
    prefill,
    scrollToSection,
  );
  const party = useStore(form.store, ({ values }) => values.party);
  const hasDeparture = useStore(form.store, ({ values }) => values.departure !== null);

  // An effect, so that the discard guard is already off when the screen is replaced.
  const reportCreated = useEffectEvent(onCreated);
  useEffect(() => {
    if (createdSaleId) reportCreated(createdSaleId);
  }, [createdSaleId]);

  function startOver() {
    sale.discardDraft();
    onStartOver();
  }

  const footer = (
    <>
      <SaleTotals product={product} party={party} />
      {sale.isOutcomeUnknown && (
        <Text role="alert" variant="caption" color="warning">
          {t('sales.form.outcomeUnknown')}
        </Text>
      )}
      <Button
        label={t(isOnline ? 'sales.form.submit' : 'sales.form.submitOffline')}
        isPending={sale.isSubmitting || createdSaleId !== undefined}
        isDisabled={!isOnline || !hasDeparture}
        onPress={form.handleSubmit}
      />
    </>
  );

  return (
    <FormScreen
      header={
        <ScreenHeader title={t('sales.form.title')}>
          <CommissionToggle />
        </ScreenHeader>
      }
      footer={footer}
      scrollRef={scrollRef}
    >
      <OfflineBanner message={t('sales.form.offline')} />
      {sale.isDraftRestored && (
        <Row gap="md">
          <Column fill>
            <Banner tone="primary" icon="document-text" message={t('sales.form.draftRestored')} />
          </Column>
          <Button variant="text" label={t('sales.form.startOver')} onPress={startOver} />
        </Row>
      )}
      <ProductLine photo={product.photos[0]} name={product.name} detail={product.meetingPoint} />
      <DepartureField form={form} product={product} preferredDeparture={prefill} />
      <form.Field name="party">
        {(field) => (
          <PartySelector
            product={product}
            party={field.state.value}
            onChange={field.handleChange}
          />
        )}
      </form.Field>
      <CustomerFields form={form} isTransfer={product.category === 'transfer'} />
      {priceChange && (
        <PriceChangeSheet
          {...priceChange}
          onConfirm={sale.acceptPriceChange}
          onClose={sale.dismissPriceChange}
        />
      )}
      <form.Subscribe selector={({ values }) => hasTypedInput(values, sale.blankValues)}>
        {(isEdited) => (
          <DiscardGuard
            hasUnsavedInput={isEdited && !createdSaleId}
            onDiscard={sale.discardDraft}
          />
        )}
      </form.Subscribe>
    </FormScreen>
  );
}
