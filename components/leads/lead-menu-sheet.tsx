import { useTranslation } from 'react-i18next';
import { isLeadOpen } from '@domain/lead';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import type { Lead } from '@/store/api/leads';
import { copyText } from '@/utils/external-actions';
import { formatPhone } from '@/utils/phone';

interface LeadMenuSheetProps {
  lead: Lead;
  onOpenSheet: (sheet: 'follow_up' | 'note') => void;
  onClose: () => void;
}

export function LeadMenuSheet({ lead, onOpenSheet, onClose }: LeadMenuSheetProps) {
  const { t } = useTranslation();
  const { phone, email } = lead;
  const copyAndClose = (text: string, confirmation: string) => {
    onClose();
    void copyText(text, confirmation);
  };

  return (
    <Sheet isOpen title={lead.name} onClose={onClose}>
      <ListGroup>
        <ListRow
          icon="copy"
          title={t('leads.copyNumber')}
          subtitle={formatPhone(phone)}
          onPress={() => copyAndClose(phone, t('leads.numberCopied'))}
        />
        {email && (
          <ListRow
            icon="mail"
            badgeColor="green"
            title={t('leads.copyEmail')}
            subtitle={email}
            onPress={() => copyAndClose(email, t('leads.emailCopied'))}
          />
        )}
        {isLeadOpen(lead) && (
          <ListRow
            icon="alarm"
            badgeColor="pink"
            title={t('leads.followUp.title')}
            onPress={() => onOpenSheet('follow_up')}
          />
        )}
        <ListRow
          icon="create"
          badgeColor="orange"
          title={t('leads.note.add')}
          onPress={() => onOpenSheet('note')}
        />
      </ListGroup>
    </Sheet>
  );
}
