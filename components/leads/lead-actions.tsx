import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isLeadOpen } from '@domain/lead';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { type Lead, useUpdateLead } from '@/store/api/leads';
import { playSuccessHaptic } from '@/utils/haptics';
import { useContactLead } from './use-contact-lead';

interface LeadActionsProps {
  lead: Lead;
  onOpenSheet: (sheet: 'message' | 'follow_up' | 'lost') => void;
}

export function LeadActions({ lead, onOpenSheet }: LeadActionsProps) {
  const { t } = useTranslation();
  const { sendWhatsApp, placeCall } = useContactLead(lead);
  const updateLead = useUpdateLead(lead.id);
  const changeState = (state: 'new' | 'contacted') =>
    updateLead.mutate({ state }, { onSuccess: playSuccessHaptic });

  return (
    <Column gap="sm">
      <Row>
        <Button
          icon="logo-whatsapp"
          label={t('leads.contact')}
          onPress={sendWhatsApp}
          style={styles.mainButton}
        />
        <IconButton
          icon="chatbox-ellipses-outline"
          color="primary"
          label={t('leads.message.choose')}
          onPress={() => onOpenSheet('message')}
        />
        <IconButton
          icon="call-outline"
          color="primary"
          label={t('leads.call')}
          onPress={placeCall}
        />
      </Row>
      {isLeadOpen(lead) && (
        <Row wrap align="stretch">
          {lead.state === 'new' ? (
            <Button
              variant="outline"
              label={t('leads.markContacted')}
              isPending={updateLead.isPending}
              onPress={() => changeState('contacted')}
              style={styles.halfButton}
            />
          ) : (
            <Button
              variant="outline"
              icon="alarm-outline"
              label={t('leads.followUp.remindMe')}
              onPress={() => onOpenSheet('follow_up')}
              style={styles.halfButton}
            />
          )}
          <Button
            variant="outline"
            label={t('leads.markLost')}
            onPress={() => onOpenSheet('lost')}
            style={styles.halfButton}
          />
        </Row>
      )}
      {lead.state === 'lost' && (
        <Button
          variant="outline"
          icon="refresh"
          label={t('leads.reopen')}
          isPending={updateLead.isPending}
          onPress={() => changeState(lead.contactedAt ? 'contacted' : 'new')}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  mainButton: { flex: 1 },
  halfButton: { flexGrow: 1, minWidth: '46%' },
});
