import { useTranslation } from 'react-i18next';
import type { ContactChannel } from '@domain/lead';
import type { Locale } from '@domain/locale';
import { getFirstName } from '@domain/text';
import { useMe } from '@/store/api/account';
import { type Lead, useRecordContact } from '@/store/api/leads';
import { getErrorMessage } from '@/utils/error-message';
import { copyText, openWhatsApp, tryOpenUrl } from '@/utils/external-actions';
import { showToast } from '@/utils/toast';
import { getDefaultTemplate, type MessageTemplate } from './message-templates';

/** The ways to reach `lead`. Each records the contact only once the other app has opened. */
export function useContactLead(lead: Lead) {
  const { t } = useTranslation();
  const partner = useMe();
  const { mutateAsync: saveContact } = useRecordContact();

  function recordContact(channel: ContactChannel): void {
    // The promise reports a failure even if the card or sheet has unmounted by then.
    saveContact({ leadId: lead.id, channel }).catch((error) =>
      showToast({
        tone: 'danger',
        title: t('leads.contactNotSaved', { name: getFirstName(lead.name) }),
        message: getErrorMessage(error),
      }),
    );
  }

  function buildMessage(template: MessageTemplate, locale: Locale): string {
    return t(`leads.templates.${template}`, {
      lng: locale,
      name: getFirstName(lead.name),
      partnerName: getFirstName(partner.name),
      interest: lead.interest,
    });
  }

  return {
    buildMessage,
    async sendWhatsApp(text = buildMessage(getDefaultTemplate(lead), lead.locale)) {
      if (await openWhatsApp(lead.phone, text)) recordContact('message');
    },
    async sendSms(text: string) {
      // iOS reads `&body=` and Android `?body=`; both accept `?&body=`.
      const url = `sms:${lead.phone}?&body=${encodeURIComponent(text)}`;
      if (await tryOpenUrl(url)) recordContact('message');
      else await copyText(text, t('leads.smsFailed'));
    },
    async placeCall() {
      if (await tryOpenUrl(`tel:${lead.phone}`)) recordContact('call');
      else await copyText(lead.phone, t('leads.callFailed'));
    },
  };
}
