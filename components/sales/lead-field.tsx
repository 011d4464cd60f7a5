import { useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LeadPickerSheet } from '@/components/leads/lead-picker-sheet';
import { PickerField } from '@/components/ui/picker-field';
import { type Lead, useOpenLeads } from '@/store/api/leads';
import { toPhoneInput } from '@/utils/phone';
import type { SaleFormApi } from './use-sale-form';

/** Links a lead, which also fills the customer's empty fields. Hidden while there is none to link. */
export function LeadField({ form }: { form: SaleFormApi }) {
  const { t } = useTranslation();
  const { data: openLeads = [] } = useOpenLeads();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const leadId = useStore(form.store, ({ values }) => values.leadId);
  if (!leadId && openLeads.length === 0) return null;

  function linkLead(lead: Lead | null) {
    const { values } = form.state;
    form.setFieldValue('leadId', lead?.id ?? null);
    if (!lead) return;
    if (!values.customerName) form.setFieldValue('customerName', lead.name);
    if (!values.customerPhone.text) form.setFieldValue('customerPhone', toPhoneInput(lead.phone));
    if (!values.customerEmail && lead.email) form.setFieldValue('customerEmail', lead.email);
    if (!values.customerLocale) form.setFieldValue('customerLocale', lead.locale);
  }

  const leadName = openLeads.find((lead) => lead.id === leadId)?.name ?? t('sales.form.leadLinked');
  return (
    <>
      <form.Field name="leadId">
        {(field) => (
          <PickerField
            label={t('sales.form.lead')}
            value={leadId ? leadName : ''}
            placeholder={t('sales.form.leadPlaceholder')}
            error={field.state.meta.errors[0]}
            onPress={() => setSheetOpen(true)}
          />
        )}
      </form.Field>
      <LeadPickerSheet
        isOpen={isSheetOpen}
        selectedLeadId={leadId}
        onSelect={linkLead}
        onClose={() => setSheetOpen(false)}
      />
    </>
  );
}
