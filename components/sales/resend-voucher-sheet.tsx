import { useTranslation } from 'react-i18next';
import { parseEmail } from '@domain/input';
import {
  FORM_DEFAULTS,
  showSubmitError,
  useAppForm,
  validateWith,
} from '@/components/form/use-app-form';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { EMAIL_INPUT_PROPS } from '@/components/ui/text-field';
import { type FullSale, useResendVoucher } from '@/store/api/sales';
import { showToast } from '@/utils/toast';

interface ResendVoucherProps {
  sale: FullSale;
  onClose: () => void;
}

function ResendVoucherForm({ sale, onClose }: ResendVoucherProps) {
  const { t } = useTranslation();
  const resendVoucher = useResendVoucher(sale.id);
  const form = useAppForm({
    ...FORM_DEFAULTS,
    defaultValues: { customerEmail: sale.customerEmail },
    onSubmit: ({ value, formApi }) =>
      resendVoucher.mutate(value.customerEmail, {
        onError: (error) => showSubmitError(formApi, error),
        onSuccess() {
          onClose();
          showToast({ tone: 'success', title: t('sales.voucher.resent') });
        },
      }),
  });
  return (
    <>
      <form.AppField name="customerEmail" validators={validateWith(parseEmail)}>
        {(field) => (
          <field.TextField
            {...EMAIL_INPUT_PROPS}
            label={t('common.email')}
            hint={t('sales.voucher.addressHint')}
            autoComplete="off"
          />
        )}
      </form.AppField>
      <Button
        label={t('sales.voucher.send')}
        isPending={resendVoucher.isPending}
        onPress={form.handleSubmit}
      />
    </>
  );
}

export function ResendVoucherSheet(props: ResendVoucherProps) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen title={t('sales.action.resendVoucher')} onClose={props.onClose}>
      <ResendVoucherForm {...props} />
    </Sheet>
  );
}
