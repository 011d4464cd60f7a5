import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sizes, spacing } from '@/constants/theme';
import { useDateFormat } from '@/hooks/use-date-format';
import { useNow } from '@/hooks/use-now';
import type { Lead } from '@/store/api/leads';
import { hasFollowUpByToday, LEAD_STATE_TONES, LeadStatusPill } from './lead-status-pill';
import { useContactLead } from './use-contact-lead';
import { useLeadFormat } from './use-lead-format';

export const LeadCard = memo(function LeadCard({ lead }: { lead: Lead }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { formatElapsed } = useDateFormat();
  const { formatTrip, formatLostReason } = useLeadFormat();
  const { sendWhatsApp } = useContactLead(lead);
  const openLead = () => navigation.navigate('Lead', { leadId: lead.id });

  return (
    <Card style={styles.card}>
      <Touchable onPress={openLead} style={styles.summary}>
        <Avatar
          name={lead.name}
          tone={hasFollowUpByToday(lead, now) ? 'warning' : LEAD_STATE_TONES[lead.state]}
        />
        <Column fill style={styles.details}>
          <Row wrap gap="xs" justify="space-between">
            <Text variant="label" numberOfLines={2} style={styles.name}>
              {lead.name}
            </Text>
            <LeadStatusPill lead={lead} now={now} />
          </Row>
          <Text variant="caption" color="textSecondary">
            {formatTrip(lead)}
          </Text>
        </Column>
      </Touchable>
      <Row gap="md">
        <Touchable onPress={openLead} style={styles.interest}>
          <Text color="neutral" numberOfLines={2}>
            {lead.interest}
          </Text>
          {lead.state !== 'new' && (
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {lead.lostReason
                ? formatLostReason(lead.lostReason)
                : t('leads.assignedAgo', { duration: formatElapsed(lead.assignedAt, now) })}
            </Text>
          )}
        </Touchable>
        {lead.state !== 'lost' && (
          <Button
            variant="tinted"
            icon="logo-whatsapp"
            label={t('leads.contact')}
            accessibilityLabel={t('leads.contactName', { name: lead.name })}
            onPress={sendWhatsApp}
          />
        )}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  details: { gap: 2 },
  name: { flexShrink: 1 },
  interest: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
});
