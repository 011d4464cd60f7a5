import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SalePrefill } from '@/app/navigation/routes';
import { FORM_DEFAULTS, showSubmitError, useAppForm } from '@/components/form/use-app-form';
import { type Earnings, useEarnings } from '@/hooks/use-earnings';
import { useLocale } from '@/hooks/use-locale';
import { ApiError, hasErrorCode } from '@/store/api/api-error';
import type { Product } from '@/store/api/catalog';
import { useCreateSale } from '@/store/api/sales';
import {
  deleteSaleDraft,
  findSaleDraft,
  type SaleFormValues,
  saveSaleDraft,
} from '@/store/sale-drafts';
import { playSuccessHaptic } from '@/utils/haptics';
import { showToast } from '@/utils/toast';
import { createFormValues, getDraftId, hasTypedInput, toNewSale } from './sale-form-values';

export type Amounts = Pick<Earnings, 'totalMxn' | 'shareMxn'>;

/** The request may have reached the server, so the sale may exist. */
function hasUnknownOutcome(error: unknown): boolean {
  return error instanceof ApiError && error.isTransient && error.code !== 'offline';
}

/** The ends of the form. They hold no text input, whose focus would scroll an error into view. */
export type FormSection = 'trip' | 'lead';

function findRefusedSection(error: unknown): FormSection | undefined {
  if (!(error instanceof ApiError)) return undefined;
  if (error.code === 'not_enough_seats') return 'trip';
  const path = error.fieldErrors[0]?.path;
  if (path === 'date' || path === 'slot' || path === 'children') return 'trip';
  return path === 'leadId' ? 'lead' : undefined;
}

/** The sale form's state: its draft, its one idempotency key, and the outcome of its submit. */
export function useSaleForm(
  product: Product,
  prefill: SalePrefill,
  scrollToSection: (section: FormSection) => void,
) {
  const { t } = useTranslation();
  const locale = useLocale();
  const calculateEarnings = useEarnings();
  const createSale = useCreateSale();
  const draftId = getDraftId(product.id, prefill);
  const [{ blankValues, restoredDraft, idempotencyKey }] = useState(() => {
    const draft = findSaleDraft(draftId);
    return {
      blankValues: createFormValues(prefill),
      restoredDraft: draft,
      idempotencyKey: draft?.idempotencyKey ?? randomUUID(),
    };
  });
  const [createdSaleId, setCreatedSaleId] = useState<string>();
  const [priceChange, setPriceChange] = useState<{ shown: Amounts; current: Amounts }>();

  const saveDraft = (values: SaleFormValues) => saveSaleDraft(draftId, { values, idempotencyKey });
  const discardDraft = () => deleteSaleDraft(draftId);

  const form = useAppForm({
    ...FORM_DEFAULTS,
    defaultValues: restoredDraft?.values ?? blankValues,
    // Listeners run only for mounted fields, so every value needs its `form.Field`.
    listeners: {
      onChange({ formApi: { state } }) {
        if (findSaleDraft(draftId) || hasTypedInput(state.values, blankValues))
          saveDraft(state.values);
      },
    },
    onSubmit: ({ value }): Promise<void> => submitSale(calculateEarnings(product, value.party)),
  });

  function completeSale(saleId: string) {
    discardDraft();
    playSuccessHaptic();
    setCreatedSaleId(saleId);
  }

  function handleFailure(error: unknown, shown: Amounts) {
    if (hasErrorCode(error, 'price_changed')) {
      setPriceChange({ shown, current: error.details as Amounts });
    } else if (hasErrorCode(error, 'idempotency_key_reused')) {
      // An earlier attempt did arrive, and the form was edited since.
      showToast({
        title: t('sales.form.alreadyCreatedTitle'),
        message: t('sales.form.alreadyCreatedMessage'),
      });
      completeSale(String(error.details?.saleId));
    } else if (!hasUnknownOutcome(error)) {
      showSubmitError(form, error);
      const section = findRefusedSection(error);
      if (section) scrollToSection(section);
    }
  }

  /** The server refuses the sale unless its amounts are the `shown` ones. */
  async function submitSale(shown: Amounts): Promise<void> {
    const { values } = form.state;
    setPriceChange(undefined);
    saveDraft(values);
    const body = {
      ...toNewSale(product, values, locale),
      expectedTotalMxn: shown.totalMxn,
      expectedShareMxn: shown.shareMxn,
    };
    await createSale.mutateAsync({ body, idempotencyKey }).then(
      (sale) => completeSale(sale.id),
      (error: unknown) => handleFailure(error, shown),
    );
  }

  return {
    form,
    blankValues,
    isDraftRestored: restoredDraft !== undefined,
    discardDraft,
    isSubmitting: createSale.isPending,
    /** The form's footer explains this failure, so it shows no toast. */
    isOutcomeUnknown: hasUnknownOutcome(createSale.error),
    createdSaleId,
    priceChange,
    acceptPriceChange: () => priceChange && submitSale(priceChange.current),
    dismissPriceChange: () => setPriceChange(undefined),
  };
}

export type SaleFormApi = ReturnType<typeof useSaleForm>['form'];
