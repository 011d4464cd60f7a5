import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatMoney } from '@domain/money';
import { Amount } from '@/components/ui/amount';
import { Banner } from '@/components/ui/banner';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { SectionHeader } from '@/components/ui/section-header';
import { SkeletonCards } from '@/components/ui/skeleton';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, radii } from '@/constants/theme';
import { useCommissionVisibility } from '@/hooks/use-commission-visibility';
import { useDateFormat } from '@/hooks/use-date-format';
import { useMe } from '@/store/api/account';
import { type TeamWeek, useTeamWeek } from '@/store/api/team';

function WeekTotals({ week }: { week: TeamWeek }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const me = useMe();
  if (week.saleCount === 0)
    return <Banner tone="neutral" icon="stats-chart" message={t('team.week.empty')} />;

  const period = `${formatDate(week.periodStart, 'dayMonth')} – ${formatDate(week.periodEnd, 'dayMonth')}`;
  return (
    <ListGroup>
      <Column accessible style={styles.total}>
        <Text weight="medium" color="success">
          {t('team.week.commission')}
        </Text>
        <Amount amountMxn={week.commissionMxn} variant="display" color="success" />
        <Text
          variant="caption"
          color="success"
        >{`${t('team.week.saleCount', { count: week.saleCount })} · ${period}`}</Text>
      </Column>
      {week.members.map(({ userId, name, saleCount, commissionMxn, shareMxn }) => (
        <ListRow
          key={userId}
          title={name || t('team.formerPartner')}
          subtitle={
            saleCount === 0
              ? t('team.week.noSales')
              : t('team.week.sold', { count: saleCount, commission: formatMoney(commissionMxn) })
          }
          accessory={
            <Column align="flex-end">
              <Text variant="label" color="success">
                {formatMoney(shareMxn)}
              </Text>
              <Text variant="caption" color="textSecondary">
                {t(userId === me.id ? 'team.week.ownShare' : 'team.week.share')}
              </Text>
            </Column>
          }
        />
      ))}
    </ListGroup>
  );
}

/** For the owner: what each member sold this week, and their share of the team's commission. */
export function TeamWeekSection({ teamId }: { teamId: string }) {
  const { t } = useTranslation();
  const weekQuery = useTeamWeek(teamId);
  const { isCommissionHidden, setCommissionHidden } = useCommissionVisibility();

  function renderContent() {
    if (isCommissionHidden) {
      return (
        <Banner
          tone="neutral"
          icon="eye-off-outline"
          message={t('team.week.hidden')}
          onPress={() => setCommissionHidden(false)}
        />
      );
    }
    if (weekQuery.data) return <WeekTotals week={weekQuery.data} />;
    return (
      <QueryPlaceholder query={weekQuery} skeleton={<SkeletonCards count={1} leadingSize={44} />} />
    );
  }

  return (
    <Column gap="md">
      <SectionHeader title={t('team.week.title')} />
      {renderContent()}
    </Column>
  );
}

const styles = StyleSheet.create({
  total: {
    padding: 14,
    borderTopLeftRadius: radii.card - 1,
    borderTopRightRadius: radii.card - 1,
    backgroundColor: colors.successTint,
  },
});
