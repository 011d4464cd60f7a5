import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toCancunDate } from '@domain/calendar';
import { formatMoney } from '@domain/money';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Pill } from '@/components/ui/pill';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/constants/theme';
import { useDateFormat } from '@/hooks/use-date-format';
import { useIsCompactWidth } from '@/hooks/use-is-compact-width';
import type { Lead } from '@/store/api/leads';
import { formatPhone } from '@/utils/phone';
import { LEAD_STATE_TONES } from './lead-status-pill';

function Fact({ label, value, isEarning }: { label: string; value: string; isEarning?: boolean }) {
  return (
    <Column accessible style={[styles.fact, isEarning && styles.earning]}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="label" color={isEarning ? 'success' : 'text'}>
        {value}
      </Text>
    </Column>
  );
}

/** Who the traveller is and what they want. `maxEarningMxn` is absent when there is none to show. */
export function LeadProfile({ lead, maxEarningMxn }: { lead: Lead; maxEarningMxn?: number }) {
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  const hasArrived = lead.arrivalDate < toCancunDate(new Date());
  const isCompact = useIsCompactWidth();
  const tone = LEAD_STATE_TONES[lead.state];

  return (
    <Column gap="md">
      <Row gap="md" align={isCompact ? 'flex-start' : 'center'}>
        <Avatar name={lead.name} size={isCompact ? 44 : 56} tone={tone} />
        <Column fill>
          <Row wrap gap="xs" justify="space-between">
            <Text role="heading" variant={isCompact ? 'heading' : 'title'} style={styles.name}>
              {lead.name}
            </Text>
            <Pill tone={tone} label={t(`leads.states.${lead.state}`)} />
          </Row>
          <Text variant="caption" color="textSecondary" selectable>
            {`${formatPhone(lead.phone)} · ${t(`languages.${lead.locale}`)}`}
          </Text>
        </Column>
      </Row>
      <Row wrap align="stretch">
        <Fact
          label={t(hasArrived ? 'leads.arrived' : 'leads.arrives')}
          value={formatDay(lead.arrivalDate, 'dayMonth')}
        />
        <Fact label={t('leads.party')} value={t('leads.people', { count: lead.partySize })} />
        {maxEarningMxn ? (
          <Fact isEarning label={t('leads.earnUpTo')} value={formatMoney(maxEarningMxn)} />
        ) : null}
      </Row>
      <Card style={styles.interest}>
        <Row wrap justify="space-between">
          <Text variant="caption" color="textSecondary">
            {t('leads.interestedIn')}
          </Text>
          {lead.source === 'partner_page' && (
            <Pill tone="primary" icon="link" label={t('leads.fromYourPage')} />
          )}
        </Row>
        <Text variant="label" selectable>
          {lead.interest}
        </Text>
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  fact: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  earning: { backgroundColor: colors.successTint },
  interest: { gap: 2, paddingVertical: spacing.md },
});
